import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { LEVEL_SAMPLE_COUNT } from './useVoiceRecording';

const SILENCE_DBFS = -60;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 88;

/** Draws `levels`, which are in dBFS, with the newest at the right. */
export function LevelMeter({ levels }: { levels: number[] }): ReactNode {
  const styles = useStyles();
  const fractions = levels.map((level) => clamp(1 - level / SILENCE_DBFS, 0, 1));
  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((fractions.at(-1) ?? 0) * 100)}
      style={styles.meter}
    >
      {range(-LEVEL_SAMPLE_COUNT, 0).map((index) => {
        const fraction = fractions.at(index);
        const height = Math.max(BAR_WIDTH, (fraction ?? 0) * MAX_BAR_HEIGHT);
        return (
          <View
            key={index}
            style={[styles.bar, fraction !== undefined && styles.sampledBar, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: BAR_WIDTH, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  sampledBar: { backgroundColor: colors.primaryFill },
}));
