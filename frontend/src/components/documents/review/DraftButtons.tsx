import { needsFinalEstimate, type ProjectDocument } from '@gablebid/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, RoundButton } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useIsOnline } from '@/hooks/useStore';
import { spacing } from '@/theme';

interface DraftButtonsProps {
  draft: ProjectDocument;
  isBusy: boolean;
  onFinalize: () => void;
}

export function DraftButtons({ draft, isBusy, onFinalize }: DraftButtonsProps): ReactNode {
  const { id, projectId, estimateId } = draft;
  const isOnline = useIsOnline();
  const estimate = useDocument('estimates', estimateId, projectId);
  return (
    <View style={styles.row}>
      <RoundButton
        icon="sliders"
        label="Prices and photos"
        disabled={isBusy}
        onPress={() => router.push(`/projects/${projectId}/documents/${id}/options`)}
      />
      <ActionButton
        label="Edit text"
        variant="secondary"
        disabled={isBusy}
        onPress={() => router.push(`/projects/${projectId}/documents/${id}/edit`)}
        style={styles.button}
      />
      <ActionButton
        label="Finalize"
        isLoading={isBusy}
        disabled={!isOnline || needsFinalEstimate(draft, estimate)}
        onPress={onFinalize}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
