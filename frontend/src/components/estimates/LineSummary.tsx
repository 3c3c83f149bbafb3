import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/theme';

interface LineSummaryProps {
  title: string;
  amount?: string;
  detail: string;
  /** Badges. */
  children?: ReactNode;
}

/** The two-line layout of a row in the editor, the customer view and the comparison. */
export function LineSummary({ title, amount, detail, children }: LineSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {amount ? (
          <AppText variant="bodyStrong" isTabular style={styles.amount}>
            {amount}
          </AppText>
        ) : null}
      </View>
      <View style={styles.detailRow}>
        <AppText variant="small" color="textMuted" style={styles.detail}>
          {detail}
        </AppText>
        <View style={styles.badges}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 3, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.compact },
  title: { flexGrow: 1, flexBasis: '45%' },
  amount: { marginLeft: 'auto' },
  detailRow: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    rowGap: 3,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  detail: { flexGrow: 1, flexShrink: 1 },
});
