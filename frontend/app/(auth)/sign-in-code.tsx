import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { AuthStep } from '@/components/auth/AuthStep';
import { CodeForm } from '@/components/auth/CodeForm';
import { CodeRequestForm } from '@/components/auth/CodeRequestForm';
import { useCodeRequest } from '@/components/auth/useCodeRequest';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

const PASSWORD_NOTICE_DURATION_MS = 10_000;

export default function SignInCodeRoute(): ReactNode {
  const { email: initialEmail } = useLocalSearchParams<{ email?: string }>();
  const { signInWithCode } = useAuthActions();
  const { sentFields, sendCode, cancelRequest } = useCodeRequest();

  async function submitCode(email: string, code: string): Promise<void> {
    const { isPasswordRemoved } = await signInWithCode(email, code);
    if (!isPasswordRemoved) return;
    toast.info('Your email is confirmed', {
      description:
        'For your safety, the earlier password no longer works. Set a new one with “Forgot password?”.',
      duration: PASSWORD_NOTICE_DURATION_MS,
    });
  }

  if (sentFields) {
    return (
      <AuthStep title="Check your email." onBack={cancelRequest}>
        <CodeForm
          email={sentFields.email}
          onSubmit={(code) => submitCode(sentFields.email, code)}
        />
      </AuthStep>
    );
  }
  return (
    <AuthStep
      title="Sign in with a code."
      help="We will email you six digits. You need no password, even if you are new here."
    >
      <CodeRequestForm initialEmail={initialEmail} onSubmit={sendCode} />
    </AuthStep>
  );
}
