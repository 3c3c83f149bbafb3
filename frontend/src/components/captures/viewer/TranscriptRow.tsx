import { formatTimestamp, type TranscriptSegment } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, PressableScale } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface TranscriptRowProps {
  segment: TranscriptSegment;
  isPlaying: boolean;
  onSeek: (seconds: number) => void;
  /** Omitted for anyone but the owner. */
  onCorrect?: () => void;
}

export function TranscriptRow({
  segment,
  isPlaying,
  onSeek,
  onCorrect,
}: TranscriptRowProps): ReactNode {
  const timestamp = formatTimestamp(segment.startSeconds);
  return (
    <View style={styles.row}>
      <PressableScale
        onPress={() => onSeek(segment.startSeconds)}
        style={[styles.row, styles.content]}
      >
        <AppText variant="smallStrong" color={isPlaying ? 'primary' : 'textMuted'} isTabular>
          {timestamp}
        </AppText>
        <AppText variant="small" color={isPlaying ? 'text' : 'textSecondary'} style={styles.text}>
          {segment.text}
        </AppText>
      </PressableScale>
      {onCorrect ? (
        <PressableScale
          aria-label={`Correct the text at ${timestamp}`}
          onPress={onCorrect}
          style={styles.correctButton}
        >
          <Icon name="edit-2" size={16} color="textMuted" />
        </PressableScale>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    gap: spacing.compact,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
  },
  text: { flex: 1 },
  correctButton: {
    width: MIN_TOUCH_SIZE + spacing.xs,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.md,
  },
});
