import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { useAuthActions } from '@/hooks/auth/useAuthActions';

import { AuthStep } from './AuthStep';
import { CodeForm } from './CodeForm';
import { CredentialsForm } from './CredentialsForm';
import { useCodeRequest } from './useCodeRequest';

interface PasswordResetProps {
  title: string;
  email: string;
  isEmailReadOnly?: boolean;
}

/** Takes a new password, then the code that confirms it, and signs in. */
export function PasswordReset({ title, email, isEmailReadOnly }: PasswordResetProps): ReactNode {
  const { resetPassword } = useAuthActions();
  const { fields, isCodeSent, sendCode, cancelRequest } = useCodeRequest({ email, password: '' });

  async function submitCode(code: string): Promise<void> {
    await resetPassword(fields, code);
    toast.success('Your new password is set.');
  }

  if (isCodeSent) {
    return (
      <AuthStep title="Confirm your new password." onBack={cancelRequest}>
        <CodeForm email={fields.email} onSubmit={submitCode} />
      </AuthStep>
    );
  }
  return (
    <AuthStep
      title={title}
      help="Choose a new one and confirm it with a code. Your other devices will be signed out."
    >
      <CredentialsForm
        variant="reset"
        initialValues={fields}
        isEmailReadOnly={isEmailReadOnly}
        onSubmit={sendCode}
      />
    </AuthStep>
  );
}
