import { formatRelativeTime, ROLE_LABELS, type Invite } from '@gablebid/domain';
import type { ReactElement } from 'react';
import { Mail } from 'react-feather';

import { useCallable } from '../api/useCallable';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';

interface InviteRowProps {
  invite: Invite;
  onRevoke: () => void;
}

export function InviteRow({ invite, onRevoke }: InviteRowProps): ReactElement {
  const { email, role, invitedByName, createdAt } = invite;
  const resend = useCallable('inviteMember');
  return (
    <li className="row">
      <span className="avatar avatar-pending">
        <Mail aria-hidden size={18} />
      </span>
      <div className="row-text">
        <strong>{email}</strong>
        <p className="hint">
          {ROLE_LABELS[role]} · invited by {invitedByName} {formatRelativeTime(createdAt)}
        </p>
      </div>
      <div className="row-actions">
        <Button
          aria-label={`Resend invite to ${email}`}
          isBusy={resend.isPending}
          onClick={() => resend.mutate({ email, role })}
        >
          Resend
        </Button>
        <Button aria-label={`Revoke invite to ${email}`} onClick={onRevoke}>
          Revoke
        </Button>
      </div>
      <ErrorNotice error={resend.error} />
      {resend.isSuccess && <Notice tone="success">Invite sent again.</Notice>}
    </li>
  );
}
