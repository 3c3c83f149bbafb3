import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook for a StyleSheet that is created once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Palette) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
