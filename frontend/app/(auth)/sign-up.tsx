import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthStep } from '@/components/auth/AuthStep';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

export default function SignUpRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { signUp } = useAuthActions();
  return (
    <AuthStep
      title="Create your account."
      help="Joining a team? Use the email that your invite was sent to."
    >
      <CredentialsForm variant="signUp" initialValues={{ email }} onSubmit={signUp} />
      <SectionLabel title="What you get" />
      <RowGroup>
        <ListRow icon="camera" title="Capture the jobsite" subtitle="Even without signal" />
        <ListRow icon="zap" title="Estimate on the spot" subtitle="With your own prices" />
        <ListRow
          icon="phone-call"
          title="Never miss a call"
          subtitle="A receptionist takes the lead"
        />
      </RowGroup>
    </AuthStep>
  );
}
