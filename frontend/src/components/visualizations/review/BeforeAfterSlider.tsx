import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import { MediaLabel } from './MediaLabel';

const INITIAL_POSITION = 0.35;
const ACCESSIBILITY_STEP = 0.25;
const HANDLE_SIZE = 36;

interface BeforeAfterSliderProps {
  beforeKey: string;
  afterKey: string | null;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent. Dragging sideways moves the divider; dragging up or down still scrolls. */
export function BeforeAfterSlider({
  beforeKey,
  afterKey,
  contentFit,
}: BeforeAfterSliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const position = useSharedValue(INITIAL_POSITION);
  const drag = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .failOffsetY([-16, 16])
    .onUpdate(({ x }) => position.set(clamp(x / width, 0, 1)));
  // The clip slides left and its image slides back, so that dragging needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * width }],
  }));
  const imageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - position.get()) * width }],
  }));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Before and after"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          position.set(clamp(position.get() + direction * ACCESSIBILITY_STEP, 0, 1));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        <MediaImage storageKey={afterKey} contentFit={contentFit} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
            <MediaImage
              storageKey={beforeKey}
              contentFit={contentFit}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, clipStyle]}>
          <View style={styles.handle}>
            <Icon name="code" size={16} color="onPrimary" />
          </View>
        </Animated.View>
        <View style={styles.labels}>
          <MediaLabel label="Before" />
          <MediaLabel label="After" />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    right: -1,
    bottom: 0,
    width: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.onMedia,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.compact,
    borderRadius: radius.pill,
    backgroundColor: colors.onMedia,
  },
  labels: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.compact,
  },
}));
