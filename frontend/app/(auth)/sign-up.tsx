import type { ReactNode } from 'react';

import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { Screen, ScrollContent, TopBar } from '@/components/ui';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

export default function SignUpRoute(): ReactNode {
  const { signUp } = useAuthActions();
  return (
    <Screen>
      <TopBar title="Create your account" />
      <ScrollContent>
        <CredentialsForm submitLabel="Create account" onSubmit={signUp} />
      </ScrollContent>
    </Screen>
  );
}
