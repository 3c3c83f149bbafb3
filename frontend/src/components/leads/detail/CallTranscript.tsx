import { CALL_SPEAKER_LABELS, parseCallTranscript, type Lead } from '@gablebid/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton, AppText, ListRow, RowGroup } from '@/components/ui';
import { createStyles, getToneColors, radius, spacing } from '@/theme';

/** More than the receptionist's longest conversation; only another system's transcript exceeds it. */
const PAGE_SIZE = 50;

export function CallTranscript({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles();
  const utterances = useMemo(() => parseCallTranscript(lead.transcript), [lead.transcript]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const labels = { ...CALL_SPEAKER_LABELS, caller: lead.callerName ?? CALL_SPEAKER_LABELS.caller };
  return (
    <View style={styles.conversation}>
      {utterances.slice(0, visibleCount).map(({ speaker, text }, index) => (
        <View key={index} accessible style={[styles.bubble, styles[speaker]]}>
          <AppText
            variant="caption"
            color={speaker === 'caller' ? 'textSecondary' : 'ai'}
            numberOfLines={1}
          >
            {labels[speaker]}
          </AppText>
          <AppText variant="small" selectable>
            {text}
          </AppText>
        </View>
      ))}
      {utterances.length > visibleCount ? (
        <ActionButton
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
      {utterances.some(({ speaker }) => speaker === 'caller') ? null : (
        <RowGroup>
          <ListRow
            icon="phone-missed"
            title="No message"
            subtitle="The call ended before the caller’s words were picked up."
          />
        </RowGroup>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  conversation: { gap: spacing.sm },
  bubble: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: spacing.compact + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.field + 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  receptionist: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: getToneColors(colors, 'ai').backgroundColor,
  },
  caller: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.isDark ? colors.high : colors.card,
  },
}));
