import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { AuthStep } from '@/components/auth/AuthStep';
import { EmailVerification } from '@/components/auth/EmailVerification';
import { goBack } from '@/components/ui';

function finishVerification(): void {
  toast.success('Your email is confirmed.');
  goBack();
}

export default function ConfirmEmailRoute(): ReactNode {
  return (
    <AuthStep title="Confirm your email.">
      <EmailVerification onVerified={finishVerification} />
    </AuthStep>
  );
}
