import type { ReactNode } from 'react';

import { PasswordReset } from '@/components/auth/PasswordReset';
import { useMember } from '@/hooks/useSession';

export default function PasswordRoute(): ReactNode {
  const { email } = useMember();
  return <PasswordReset title="Set your password." email={email} isEmailReadOnly />;
}
