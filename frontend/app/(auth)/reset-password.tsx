import type { Credentials } from '@gablebid/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthStep } from '@/components/auth/AuthStep';
import { CodeForm } from '@/components/auth/CodeForm';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { useCodeRequest } from '@/components/auth/useCodeRequest';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

export default function ResetPasswordRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  const { resetPassword } = useAuthActions();
  const { sentFields, sendCode, cancelRequest } = useCodeRequest<Credentials>();

  if (sentFields) {
    return (
      <AuthStep title="Confirm your new password." onBack={cancelRequest}>
        <CodeForm email={sentFields.email} onSubmit={(code) => resetPassword(sentFields, code)} />
      </AuthStep>
    );
  }
  return (
    <AuthStep
      title="Reset your password."
      help="Choose a new one and confirm it with a code. Your other devices will be signed out."
    >
      <CredentialsForm variant="reset" initialEmail={email} onSubmit={sendCode} />
    </AuthStep>
  );
}
