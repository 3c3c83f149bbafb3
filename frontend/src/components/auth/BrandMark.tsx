import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing, useColors } from '@/theme';

const MARK_SIZE = 36;

/** The paths of assets/logo.svg in the current palette, with the product name. */
export function BrandMark(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 100 100" aria-hidden>
        <G fill="none" strokeWidth={8} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M12 50 50 16l38 34" stroke={colors.primaryFill} />
          <Path d="M32 54h36M32 69h36" stroke={colors.text} />
          <Path d="M50 84h18" stroke={colors.ai} />
        </G>
      </Svg>
      <AppText variant="title">Gablebid</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
