import { SIGN_IN_LIMITS } from '@gablebid/domain';
import { useState, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';

import { ControlledField, Icon, type FormFieldProps } from '@/components/ui';

interface FieldProps<Values extends FieldValues, Output> extends Partial<FormFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function NameField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return (
    <ControlledField label="Your name" autoCapitalize="words" autoComplete="name" {...props} />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return (
    <ControlledField
      label="Email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}

/** `isNew` asks the phone's password manager to suggest a password instead of filling one in. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: FieldProps<Values, Output> & { isNew: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <ControlledField
      label="Password"
      hint={isNew ? `At least ${SIGN_IN_LIMITS.minPasswordLength} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <TextInput.Icon
          icon={() => <Icon name={isVisible ? 'eye-off' : 'eye'} color="textMuted" />}
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          forceTextInputFocus={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
