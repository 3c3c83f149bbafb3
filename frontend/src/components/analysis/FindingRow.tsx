import { CAPTURE_KIND_LABELS, type Finding } from '@gablebid/domain';
import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, PressableScale, StatusBadge } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store/createStore';
import { selectDocumentsById } from '@/store/documentSelectors';
import { selectHasFailedWrite } from '@/store/syncSelectors';
import { spacing } from '@/theme';

function selectSourceSummary(state: RootState, { projectId, sourceCaptureIds }: Finding): string {
  const capturesById = selectDocumentsById(state, 'captures', projectId);
  const kinds = uniq(compact(sourceCaptureIds.map((id) => capturesById[id]?.kind)));
  return kinds.map((kind) => CAPTURE_KIND_LABELS[kind]).join(' · ');
}

export function FindingRow({
  finding,
  onPress,
}: {
  finding: Finding;
  onPress: () => void;
}): ReactNode {
  const hasFailed = useAppSelector((state) => selectHasFailedWrite(state, 'findings', finding.id));
  const sourceSummary = useAppSelector((state) => selectSourceSummary(state, finding));
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <AppText>{finding.text}</AppText>
      <View style={styles.details}>
        <AppText variant="small" color="textMuted" style={styles.sources}>
          {finding.aiGenerated ? sourceSummary : 'Added by hand'}
        </AppText>
        {finding.aiGenerated ? (
          <StatusBadge
            label={finding.edited ? 'edited' : 'AI'}
            tone={finding.edited ? 'info' : 'ai'}
          />
        ) : null}
        {hasFailed ? <StatusBadge label="failed" tone="danger" /> : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.compact },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sources: { flex: 1 },
});
