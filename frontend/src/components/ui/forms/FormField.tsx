import { useState, type ReactNode, type Ref } from 'react';
import {
  View,
  type StyleProp,
  type TextInput as NativeTextInput,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { createStyles, fonts, radius, spacing } from '@/theme';

import { AppText, MAX_LABEL_FONT_SCALE } from '../AppText';
import { PlainTextInput } from './PlainTextInput';

export interface FormFieldProps extends Omit<TextInputProps, 'error' | 'label' | 'style' | 'ref'> {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export function FieldMessage({ error, hint }: Pick<FormFieldProps, 'error' | 'hint'>): ReactNode {
  const styles = useStyles();
  if (!error && !hint) return null;
  return (
    <AppText
      variant="caption"
      color={error ? 'danger' : 'textMuted'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

export function FormField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        <TextInput
          label={label}
          aria-label={label}
          error={Boolean(error)}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          render={(props) => <PlainTextInput {...props} />}
          style={styles.input}
          contentStyle={[
            styles.value,
            inputProps.multiline && styles.multilineValue,
            inputProps.contentStyle,
          ]}
          underlineStyle={styles.underline}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  frame: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: { backgroundColor: colors.raised },
  value: { minWidth: 0, fontFamily: fonts.medium },
  multilineValue: { minHeight: 112 },
  underline: { display: 'none' },
  message: { paddingHorizontal: spacing.xs },
}));
