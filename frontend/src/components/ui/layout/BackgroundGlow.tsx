import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

/** Static, because an animated background costs battery on a full day in the field. */
export const BackgroundGlow = memo(function BackgroundGlow(): ReactNode {
  const colors = useColors();
  const idPrefix = useId().replace(/\W/g, '');
  const glows = [
    { id: `${idPrefix}info`, cx: 0, cy: 0, r: 70, color: colors.info, opacity: 0.08 },
    {
      id: `${idPrefix}ai`,
      cx: 100,
      cy: 4,
      r: 80,
      color: colors.ai,
      opacity: colors.isDark ? 0.19 : 0.1,
    },
    { id: `${idPrefix}primary`, cx: -8, cy: 104, r: 62, color: colors.primaryFill, opacity: 0.11 },
  ];
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 216" preserveAspectRatio="xMidYMin slice">
        <Defs>
          {glows.map(({ color, opacity, ...geometry }) => (
            <RadialGradient key={geometry.id} {...geometry} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ id }) => (
          <Rect key={id} width={100} height={216} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
