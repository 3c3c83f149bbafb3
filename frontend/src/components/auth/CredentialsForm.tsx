import { emailSchema } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton, ControlledField } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(8, 'Use at least 8 characters.'),
});

interface CredentialsFormProps {
  submitLabel: string;
  onSubmit: (email: string, password: string) => Promise<unknown>;
}

export function CredentialsForm({ submitLabel, onSubmit }: CredentialsFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useAsyncAction(onSubmit);
  return (
    <>
      <ControlledField
        control={control}
        name="email"
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
      />
      <ControlledField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
      />
      <ActionButton
        label={submitLabel}
        isLoading={submission.isRunning}
        onPress={handleSubmit(({ email, password }) => submission.run(email, password))}
      />
    </>
  );
}
