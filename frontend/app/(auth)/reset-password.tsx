import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PasswordReset } from '@/components/auth/PasswordReset';

export default function ResetPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <PasswordReset title="Reset your password." email={email} />;
}
