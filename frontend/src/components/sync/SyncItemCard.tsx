import { formatRelativeTime } from '@gablebid/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import {
  ActionButton,
  AppText,
  FieldRow,
  IconCircle,
  StatusBadge,
  SurfaceCard,
} from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useAppSelector } from '@/hooks/useStore';
import type { SyncItem } from '@/store/syncItemSelectors';
import { selectUploadProgress } from '@/store/syncSelectors';
import { spacing, useColors } from '@/theme';

import { useDiscardSyncItem, useRetrySyncItems } from './useSyncItemActions';

function FailureActions({ item }: { item: SyncItem }): ReactNode {
  const retryItems = useRetrySyncItems();
  const discard = useDiscardSyncItem();
  return (
    <>
      <AppText variant="small" color="textSecondary">
        {item.capture
          ? 'The upload did not go through. The file is safe on this phone.'
          : 'This change was refused. A teammate may have finalized or deleted what it belongs to.'}
      </AppText>
      <FieldRow>
        <ActionButton
          label="Discard"
          variant="danger"
          isCompact
          isLoading={discard.isRunning}
          onPress={() => discard.run(item)}
        />
        <ActionButton
          label="Retry"
          variant="secondary"
          icon="refresh-cw"
          isCompact
          onPress={() => retryItems([item])}
        />
      </FieldRow>
    </>
  );
}

export function SyncItemCard({ item }: { item: SyncItem }): ReactNode {
  const colors = useColors();
  const project = useDocument('projects', item.scopeId);
  const progress = useAppSelector((state) => selectUploadProgress(state, item.id));
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <IconCircle
          name={item.capture ? 'upload-cloud' : 'edit-3'}
          color={item.hasFailed ? 'danger' : 'primary'}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.label}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {compact([project?.title, formatRelativeTime(item.createdAt)]).join(' · ')}
          </AppText>
        </View>
        <StatusBadge
          label={item.hasFailed ? 'failed' : 'pending'}
          tone={item.hasFailed ? 'danger' : 'warning'}
        />
      </View>
      {progress > 0 ? (
        <Bar
          progress={progress}
          width={null}
          height={4}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.high}
        />
      ) : null}
      {item.hasFailed ? <FailureActions item={item} /> : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.compact, marginBottom: spacing.sm + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  texts: { flex: 1 },
});
