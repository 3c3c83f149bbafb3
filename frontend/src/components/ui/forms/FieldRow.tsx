import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useFontScale } from '../useFontScale';

// At the default text size, the narrowest field that still shows its label.
const MIN_FIELD_WIDTH = 120;

/** Lays out fields side by side in equal widths. With large text they stack. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const fontScale = useFontScale();
  const cellStyle = { flex: 1, minWidth: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
});
