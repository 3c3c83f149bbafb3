import type { ReactElement } from 'react';
import { Mail } from 'react-feather';

import { CodeForm } from './CodeForm';
import { useCallable } from '../api/useCallable';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';

export function VerifyEmailCard({ email }: { email: string }): ReactElement {
  const codeRequest = useCallable('requestSignInCode');
  const verification = useCallable('verifySignInCode');
  return (
    <div className="card stack">
      <h3>Confirm your email to invite teammates</h3>
      {codeRequest.isSuccess ? (
        <CodeForm
          email={email}
          submitLabel="Confirm email"
          onSubmit={(code) => verification.mutateAsync({ email, code })}
        />
      ) : (
        <div className="split">
          <p className="secondary">
            Invites go out in your name, so we first send a code to <strong>{email}</strong>.
          </p>
          <Button
            variant="primary"
            icon={Mail}
            isBusy={codeRequest.isPending}
            onClick={() => codeRequest.mutate({ email })}
          >
            Email me a code
          </Button>
        </div>
      )}
      <ErrorNotice error={codeRequest.error} />
    </div>
  );
}
