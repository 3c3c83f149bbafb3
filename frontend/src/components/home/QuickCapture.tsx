import { chunk } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, PressableScale, type IconName } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

const TILES: { mode: string; label: string; icon: IconName }[] = [
  { mode: 'photo', label: 'Photo', icon: 'camera' },
  { mode: 'walkthrough', label: 'Walkthrough', icon: 'video' },
  { mode: 'voice', label: 'Voice', icon: 'mic' },
  { mode: 'measure', label: 'Measure', icon: 'maximize-2' },
];

export function QuickCapture(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* With large text the tiles wrap in pairs. */}
      {chunk(TILES, 2).map((pair, index) => (
        <View key={index} style={styles.pair}>
          {pair.map(({ mode, label, icon }) => (
            <PressableScale
              key={mode}
              aria-label={`Quick capture: ${label}`}
              onPress={() => router.push({ pathname: '/capture', params: { mode } })}
              style={styles.tile}
            >
              <Icon name={icon} size={22} color="primary" />
              <AppText variant="caption">{label}</AppText>
            </PressableScale>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 70,
    minHeight: 72,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    borderRadius: radius.field + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
