import { calculatePriceChange, type Recalculation } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledTotal } from '@/components/estimates/totals/LabelledTotal';
import { ActionButton } from '@/components/ui';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { spacing } from '@/theme';

interface SubmitRowProps {
  preview: Recalculation | null;
  label: string;
  onPress: () => void;
}

/** The submit button beside the amount by which it changes the estimate. */
export function SubmitRow({ preview, label, onPress }: SubmitRowProps): ReactNode {
  const formatCents = useMoneyFormat();
  const changeCents = preview ? calculatePriceChange(preview) : 0;
  const increaseLabel = preview?.createdLines.some(({ needsPrice }) => needsPrice)
    ? 'Adds at least'
    : 'Adds';
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <LabelledTotal
          label={changeCents < 0 ? 'Takes off' : increaseLabel}
          amount={preview ? formatCents(Math.abs(changeCents)) : '—'}
        />
      </View>
      <ActionButton label={label} onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  cell: { flex: 1 },
  button: { minWidth: 140 },
});
