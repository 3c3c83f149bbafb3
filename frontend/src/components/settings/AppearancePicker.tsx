import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldRow, Icon, PressableScale, type IconName } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/store/preferencesSlice';
import { PaletteContext, PALETTES, radius, spacing, type Appearance } from '@/theme';

const OPTIONS: { appearance: Appearance; label: string; hint: string; icon: IconName }[] = [
  { appearance: 'dark', label: 'Dark', hint: 'Easy on the eyes', icon: 'moon' },
  { appearance: 'daylight', label: 'Daylight', hint: 'For bright sun', icon: 'sun' },
];

/** Each option is drawn in its own palette, as a preview. */
export function AppearancePicker(): ReactNode {
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector((state) => state.preferences.appearance);
  return (
    <FieldRow>
      {OPTIONS.map(({ appearance, label, hint, icon }) => {
        const colors = PALETTES[appearance];
        const isSelected = appearance === selectedAppearance;
        const borderColor = isSelected ? colors.primaryFill : colors.border;
        return (
          <PaletteContext key={appearance} value={colors}>
            <PressableScale
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => dispatch(updatePreferences({ appearance }))}
              style={[styles.option, { backgroundColor: colors.card, borderColor }]}
            >
              <View style={styles.icons}>
                <Icon name={icon} color="primary" />
                {isSelected ? <Icon name="check" color="primary" /> : null}
              </View>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="small" color="textMuted">
                {hint}
              </AppText>
            </PressableScale>
          </PaletteContext>
        );
      })}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, padding: spacing.md, borderRadius: radius.card, borderWidth: 1.5 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
