import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/theme';

interface AmountRowProps {
  label: string;
  amount: string;
  isEmphasized?: boolean;
}

export function AmountRow({ label, amount, isEmphasized }: AmountRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label} ${amount}`} style={styles.row}>
      <AppText
        variant={isEmphasized ? 'heading' : 'body'}
        color={isEmphasized ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
      <AppText variant={isEmphasized ? 'heading' : 'bodyStrong'} isTabular style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.compact },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
