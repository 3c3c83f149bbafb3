import { credentialsSchema, emailSchema, type Credentials } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactElement } from 'react';
import { Mail } from 'react-feather';
import { FormProvider, useForm } from 'react-hook-form';

import { rethrowAuthError } from '../api/rethrowAuthError';
import { useCallable } from '../api/useCallable';
import { useFirebase } from '../api/useFirebase';
import { Button } from '../ui/Button';
import { TextField } from '../ui/fields';
import { ErrorNotice } from '../ui/Notice';

export function PasswordForm({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactElement {
  const { auth } = useFirebase();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const codeRequest = useCallable('requestSignInCode', ({ email }) => onCodeSent(email));
  const signIn = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError),
    onMutate: () => codeRequest.reset(),
  });

  async function requestCode(): Promise<void> {
    signIn.reset();
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      codeRequest.mutate({ email: emailSchema.parse(form.getValues('email')) });
    }
  }

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        onSubmit={form.handleSubmit((credentials) => signIn.mutate(credentials))}
      >
        <p className="secondary">Sign in with the account that you use in the app.</p>
        <TextField name="email" label="Email" type="email" autoComplete="username" />
        <TextField
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
        />
        <ErrorNotice error={signIn.error ?? codeRequest.error} />
        <Button type="submit" variant="primary" isBusy={signIn.isPending}>
          Sign in
        </Button>
        <Button icon={Mail} isBusy={codeRequest.isPending} onClick={requestCode}>
          Email me a code
        </Button>
        <p className="hint centered">Forgot your password? A code signs you in without it.</p>
      </form>
    </FormProvider>
  );
}
