import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, getToneColors, radius, useColors, type Tone } from '@/theme';

import { AppText } from './AppText';

export function StatusBadge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactNode {
  const { backgroundColor, borderColor } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor, borderColor }]}>
      <AppText variant="caption" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: radius.pill, borderWidth: 1 },
  label: { fontFamily: fonts.medium },
});
