import { calculateSellingPrice, type PlannedItem, type RejectedRow } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, StatusBadge } from '@/components/ui';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { spacing } from '@/theme';

import { PriceItemSummary } from '../PriceItemSummary';

function ChangeBadge({
  action,
  existing,
  fields,
}: Exclude<PlannedItem, { action: 'create' }>): ReactNode {
  const formatCents = useMoneyFormat();
  if (action === 'keep') return <StatusBadge label="no change" />;
  const previousCents = calculateSellingPrice(existing) ?? 0;
  const isRepriced = previousCents !== calculateSellingPrice(fields);
  return (
    <StatusBadge tone="info" label={isRepriced ? `was ${formatCents(previousCents)}` : 'updated'} />
  );
}

export function ImportRow({ row }: { row: PlannedItem | RejectedRow }): ReactNode {
  if ('action' in row) {
    const badge = row.action === 'create' ? null : <ChangeBadge {...row} />;
    return <PriceItemSummary priceItem={row.fields} badge={badge} />;
  }
  return (
    <View style={styles.rejectedRow}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        Row {row.rowNumber}: {row.text}
      </AppText>
      <AppText variant="small" color="warning" numberOfLines={4}>
        {row.reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rejectedRow: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.compact },
});
