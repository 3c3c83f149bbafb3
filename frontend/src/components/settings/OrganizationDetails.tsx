import {
  formatCurrencyName,
  formatPercent,
  formatTimeZoneName,
  TRADE_LABELS,
  type Organization,
} from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup } from '@/components/ui';
import { spacing } from '@/theme';

export function OrganizationDetails({ organization }: { organization: Organization }): ReactNode {
  const valuesByLabel = {
    Name: organization.name,
    Trades: organization.trades.map((trade) => TRADE_LABELS[trade]).join(', '),
    Phone: organization.phone,
    Email: organization.email,
    Address: organization.address,
    License: organization.licenseNumber,
    'Default tax': formatPercent(organization.taxPct),
    Currency: formatCurrencyName(organization.currency),
    'Time zone': formatTimeZoneName(organization.timeZone),
  };
  return (
    <RowGroup>
      {Object.entries(valuesByLabel).map(([label, value]) =>
        value ? (
          <View key={label} style={styles.row}>
            <AppText variant="small" color="textMuted">
              {label}
            </AppText>
            <AppText variant="small" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ) : null,
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
  },
  value: { flexShrink: 1 },
});
