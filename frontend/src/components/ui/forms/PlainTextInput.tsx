import { createContext, useContext, type ComponentProps, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useColors } from '@/theme';

import { MAX_FONT_SCALE } from '../AppText';

export const IsInSheetContext = createContext(false);

export type PlainTextInputProps = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> };

/** An unstyled input. Inside a sheet it is the sheet's own input, which avoids the keyboard. */
export function PlainTextInput({ style, ...inputProps }: PlainTextInputProps): ReactNode {
  const colors = useColors();
  const { SheetTextInput } = useServices();
  const props: PlainTextInputProps = {
    // An iOS keypad has no return key. With a returnKeyType, React Native adds one above it.
    returnKeyType: inputProps.keyboardType?.endsWith('-pad') ? 'done' : undefined,
    ...inputProps,
    keyboardAppearance: colors.isDark ? 'dark' : 'light',
    placeholderTextColor: inputProps.placeholderTextColor ?? colors.textMuted,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [styles.input, { color: colors.text }, style],
  };
  return useContext(IsInSheetContext) ? <SheetTextInput {...props} /> : <TextInput {...props} />;
}

const styles = StyleSheet.create({
  input: { outlineWidth: 0, outlineStyle: 'solid' },
});
