import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, useColors, type TextColor } from '@/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

export function Icon({ name, size = 18, color = 'textSecondary' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** A decorative icon in a circle whose diameter is `size`. */
export function IconCircle({ name, size = 40, color = 'primary' }: IconProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.43)} color={color} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
}));
