import type { Capture, UploadState } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { ActionButton, StatusBadge } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUploadProgress, selectUploadState } from '@/store/syncSelectors';
import { retryUpload } from '@/store/uploadsSlice';
import { createStyles, radius, spacing, useColors, type Tone } from '@/theme';

const BADGES: Record<Exclude<UploadState, 'done'>, { label: string; tone: Tone }> = {
  queued: { label: 'pending', tone: 'warning' },
  uploading: { label: 'uploading', tone: 'info' },
  failed: { label: 'failed', tone: 'danger' },
};

/** The state and progress of an unfinished upload, opaque so that it is legible on a photo. */
export function UploadBadge({ capture }: { capture: Capture }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const uploadState = useAppSelector((state) => selectUploadState(state, capture));
  const fraction = useAppSelector((state) => selectUploadProgress(state, capture.id));
  if (uploadState === 'done') return null;
  return (
    <View style={styles.column}>
      <View style={styles.backing}>
        <StatusBadge {...BADGES[uploadState]} />
      </View>
      {uploadState === 'uploading' ? (
        <View
          accessible
          role="progressbar"
          aria-label="Upload progress"
          aria-valuenow={Math.round(fraction * 100)}
        >
          <Bar
            progress={fraction}
            width={null}
            height={4}
            borderWidth={0}
            animated={false}
            color={colors.info}
            unfilledColor={colors.high}
          />
        </View>
      ) : null}
    </View>
  );
}

/** Renders nothing unless the upload has failed. */
export function UploadRetryButton({ capture }: { capture: Capture }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => selectUploadState(state, capture) === 'failed');
  if (!hasFailed) return null;
  return (
    <View style={[styles.backing, styles.retry]}>
      <ActionButton
        label="Retry"
        accessibilityLabel="Retry upload"
        variant="secondary"
        isCompact
        onPress={() => dispatch(retryUpload(capture.id))}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { gap: spacing.xs },
  backing: { borderRadius: radius.pill, backgroundColor: colors.card },
  retry: { marginHorizontal: 6 },
}));
