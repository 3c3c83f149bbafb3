import type { TableRow, TotalRow } from '@gablebid/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/estimates/AmountRow';
import { AppText } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

/** A phone is too narrow for four columns, so the quantity and rate go under the description. */
export function TableRowPreview({ row }: { row: TableRow }): ReactNode {
  const styles = useStyles();
  const { description, quantity, rate, amount, isHeading } = row;
  const variant = isHeading ? 'smallStrong' : 'small';
  return (
    <View accessible style={[styles.row, isHeading && styles.heading]}>
      <View style={styles.description}>
        <AppText variant={variant}>{description}</AppText>
        {amount && quantity ? (
          <AppText variant="caption" color="textMuted">
            {compact([quantity, rate]).join(' × ')}
          </AppText>
        ) : null}
      </View>
      <AppText variant={variant} isTabular style={styles.value}>
        {amount ?? quantity}
      </AppText>
    </View>
  );
}

export function TotalsPreview({ totals }: { totals: TotalRow[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.totals}>
      {totals.map((total) => (
        <AmountRow key={total.label} {...total} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.compact,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  heading: { backgroundColor: colors.background },
  description: { flexGrow: 1, width: '45%' },
  value: { flexShrink: 1, textAlign: 'right' },
  totals: {
    gap: spacing.xs,
    marginTop: spacing.compact,
    padding: spacing.compact,
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },
}));
