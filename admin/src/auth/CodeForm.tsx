import { SIGN_IN_LIMITS, signInCodeSchema } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCallable } from '../api/useCallable';
import { Button } from '../ui/Button';
import { TextField } from '../ui/fields';
import { ErrorNotice, Notice } from '../ui/Notice';

const codeFormSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
}

export function CodeForm({ email, submitLabel, onSubmit }: CodeFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const codeRequest = useCallable('requestSignInCode', () => form.reset());
  const submission = useMutation({ mutationFn: onSubmit, onMutate: () => codeRequest.reset() });

  function requestNewCode(): void {
    submission.reset();
    codeRequest.mutate({ email });
  }

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        onSubmit={form.handleSubmit(({ code }) => submission.mutate(code))}
      >
        <p className="secondary">
          Enter the code we sent to <strong>{email}</strong>. It works for{' '}
          {SIGN_IN_LIMITS.codeLifetimeMinutes} minutes.
        </p>
        <TextField
          name="code"
          label="Code"
          className="code-input"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <ErrorNotice error={submission.error ?? codeRequest.error} />
        {codeRequest.isSuccess && <Notice tone="success">A new code is on its way.</Notice>}
        <Button type="submit" variant="primary" isBusy={submission.isPending}>
          {submitLabel}
        </Button>
        <Button isBusy={codeRequest.isPending} onClick={requestNewCode}>
          Send a new code
        </Button>
      </form>
    </FormProvider>
  );
}
