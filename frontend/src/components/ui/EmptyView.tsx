import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { spacing, useColors, type TextColor } from '@/theme';

import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';

interface EmptyViewProps {
  icon: IconName;
  iconColor?: TextColor;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  iconColor,
  title,
  message,
  children,
}: EmptyViewProps): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.container}>
      <IconCircle name={icon} size={64} color={iconColor} />
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="small" color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Animated.View>
  );
}

export function LoadingView({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator color={useColors().primary} aria-label={label} />
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { maxWidth: 300, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: spacing.sm, marginTop: spacing.md },
});
