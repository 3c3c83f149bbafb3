import type { ReactNode } from 'react';

import { ActionButton, ListRow, RowGroup } from '@/components/ui';
import { useAccountEmail } from '@/hooks/auth/useAccountEmail';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

import { CodeForm } from './CodeForm';
import { SubmissionNotice } from './SubmissionNotice';
import { useCodeRequest } from './useCodeRequest';
import { useSubmission } from './useSubmission';

/** Lets the signed-in user prove their address with a code. */
export function EmailVerification({
  onVerified,
}: {
  onVerified: () => Promise<void> | void;
}): ReactNode {
  const { email } = useAccountEmail();
  const { verifyEmail } = useAuthActions();
  const { isCodeSent, sendCode } = useCodeRequest({ email });
  const submission = useSubmission(sendCode);

  if (isCodeSent) {
    return (
      <CodeForm email={email} onSubmit={(code) => verifyEmail(email, code).then(onVerified)} />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="mail"
          title={email}
          subtitle="We will send a code to confirm that this address is yours."
        />
      </RowGroup>
      <SubmissionNotice errorCode={submission.errorCode} />
      <ActionButton
        label="Send code"
        isLoading={submission.isRunning}
        onPress={() => submission.run({ email })}
      />
    </>
  );
}
