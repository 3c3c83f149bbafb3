import { useState, type ReactNode } from 'react';

import { EmailVerification } from '@/components/auth/EmailVerification';
import { InviteForm } from '@/components/onboarding/InviteForm';
import { InviteNotice } from '@/components/onboarding/InviteNotice';
import { OnboardingTitle } from '@/components/onboarding/OnboardingTitle';
import { OrganizationForm } from '@/components/onboarding/OrganizationForm';
import { useOwnInvites } from '@/components/onboarding/useOwnInvites';
import { ActionButton, LoadingView, Screen, ScrollContent } from '@/components/ui';

export default function WelcomeRoute(): ReactNode {
  const ownInvites = useOwnInvites();
  const { isLoading, hasInvites, needsVerification, invites, lookup } = ownInvites;
  const [isInviteSkipped, setIsInviteSkipped] = useState(false);

  function renderContent(): ReactNode {
    if (isLoading) return <LoadingView label="Getting things ready" />;
    if (!hasInvites || isInviteSkipped) {
      return (
        <OrganizationForm
          inviteNotice={
            <InviteNotice ownInvites={ownInvites} onOpen={() => setIsInviteSkipped(false)} />
          }
        />
      );
    }
    return (
      <ScrollContent>
        <OnboardingTitle title="You have an invite." />
        {needsVerification ? (
          <EmailVerification onVerified={lookup.run} />
        ) : (
          <InviteForm invites={invites} onRefresh={lookup.run} />
        )}
        <ActionButton
          label="Set up my own business"
          variant="text"
          onPress={() => setIsInviteSkipped(true)}
        />
      </ScrollContent>
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
