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
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { signInWithCode } = useAuthActions();
  const { fields, isCodeSent, sendCode, cancelRequest } = useCodeRequest({ email });

  async function submitCode(code: string): Promise<void> {
    const { isPasswordRemoved } = await signInWithCode(fields.email, code);
    if (!isPasswordRemoved) return;
    toast.info('Your email is confirmed', {
      description:
        'For your safety, the earlier password no longer works. Set a new one in your profile.',
      duration: PASSWORD_NOTICE_DURATION_MS,
    });
  }

  if (isCodeSent) {
    return (
      <AuthStep title="Check your email." onBack={cancelRequest}>
        <CodeForm email={fields.email} onSubmit={submitCode} />
      </AuthStep>
    );
  }
  return (
    <AuthStep
      title="Sign in with a code."
      help="We will email you six digits. You need no password, even if you are new here."
    >
      <CodeRequestForm initialEmail={fields.email} onSubmit={sendCode} />
    </AuthStep>
  );
}
