import { calculatePercentCents, formatPercent } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillChip } from '@/components/ui';
import { spacing } from '@/theme';

const DISCOUNT_PERCENTAGES = [5, 10, 15];

interface DiscountPresetsProps {
  subtotalCents: number;
  onSelect: (discountCents: number) => void;
}

/** Converts a common percentage to an amount, because the decimal keypad has no % key. */
export function DiscountPresets({ subtotalCents, onSelect }: DiscountPresetsProps): ReactNode {
  return (
    <View style={styles.row}>
      {DISCOUNT_PERCENTAGES.map((discountPct) => (
        <PillChip
          key={discountPct}
          label={`${formatPercent(discountPct)} off`}
          onPress={() => onSelect(calculatePercentCents(subtotalCents, discountPct))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
