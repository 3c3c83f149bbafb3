import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { ActionButton, PageTitle, Screen, ScrollContent } from '@/components/ui';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

export default function SignInRoute(): ReactNode {
  const { signIn } = useAuthActions();
  return (
    <Screen>
      <ScrollContent>
        <PageTitle
          overline="Gablebid"
          title="Welcome back."
          help="Walk the job. Leave with the estimate."
        />
        <CredentialsForm submitLabel="Sign in" onSubmit={signIn} />
        <ActionButton
          label="Create an account"
          variant="text"
          onPress={() => router.push('/sign-up')}
        />
      </ScrollContent>
    </Screen>
  );
}
