import {
  calculateSellingPrice,
  formatPercent,
  formatPriceUnit,
  TRADE_LABELS,
  type PriceItemFields,
} from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, StatusBadge } from '@/components/ui';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { spacing } from '@/theme';

interface PriceItemSummaryProps {
  priceItem: Pick<PriceItemFields, 'name' | 'trade' | 'unit' | 'unitCostCents' | 'markupPct'>;
  leading?: ReactNode;
  badge?: ReactNode;
}

/** The content of a row: name, cost and markup at the left, the selling price at the right. */
export function PriceItemSummary({ priceItem, leading, badge }: PriceItemSummaryProps): ReactNode {
  const formatCents = useMoneyFormat();
  const { name, trade, unit, unitCostCents, markupPct } = priceItem;
  const sellingPriceCents = calculateSellingPrice(priceItem);
  const hasMarkup = markupPct > 0 && unitCostCents > 0;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={4}>
          {name}
        </AppText>
        <AppText variant="small" color="textMuted">
          {hasMarkup ? `${formatCents(unitCostCents)} + ${formatPercent(markupPct)} · ` : ''}
          {TRADE_LABELS[trade]}
        </AppText>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      <View style={styles.price}>
        {!sellingPriceCents ? (
          <StatusBadge label="needs price" tone="warning" />
        ) : (
          <AppText variant="bodyStrong" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(sellingPriceCents)}
          </AppText>
        )}
        <AppText variant="small" color="textMuted" style={styles.unit}>
          {formatPriceUnit(unit)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
  },
  details: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
  price: { maxWidth: '55%', alignItems: 'flex-end', gap: 2 },
  unit: { textAlign: 'right' },
});
