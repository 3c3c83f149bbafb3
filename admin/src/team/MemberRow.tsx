import { getInitials, type Role, type TeamMember } from '@gablebid/domain';
import { useState, type ReactElement } from 'react';

import { RoleOptions } from './RoleOptions';
import { useCallable } from '../api/useCallable';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Select } from '../ui/fields';

const ROLE_DESCRIPTIONS: Record<Role, { noun: string; detail: string }> = {
  admin: {
    noun: 'an admin',
    detail:
      'Admins can invite and remove people, change the business details and delete any project.',
  },
  member: {
    noun: 'a member',
    detail: 'Members work on every project in the app, but cannot open this page.',
  },
};

interface MemberRowProps {
  member: TeamMember;
  isSelf: boolean;
  isLastAdmin: boolean;
}

export function MemberRow({ member, isSelf, isLastAdmin }: MemberRowProps): ReactElement {
  const { userId, displayName, email, role } = member;
  const [newRole, setNewRole] = useState<Role | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const roleChange = useCallable('changeMemberRole');
  const removal = useCallable('removeMember');
  const targetName = isSelf ? 'yourself' : displayName;

  return (
    <li className="row">
      <span aria-hidden className="avatar">
        {getInitials(displayName)}
      </span>
      <div className="row-text">
        <strong>{displayName}</strong> {isSelf && <span className="hint">(you)</span>}
        <p className="hint">{email}</p>
      </div>
      <div className="row-actions">
        {isLastAdmin ? (
          <span className="badge tone-primary">Only admin</span>
        ) : (
          <>
            <Select
              aria-label={`Role of ${displayName}`}
              value={role}
              onChange={() => setNewRole(role === 'admin' ? 'member' : 'admin')}
            >
              <RoleOptions />
            </Select>
            <Button
              aria-label={`Remove ${displayName}`}
              onClick={() => setIsConfirmingRemoval(true)}
            >
              Remove
            </Button>
          </>
        )}
      </div>
      {newRole && (
        <ConfirmDialog
          title={`Make ${targetName} ${ROLE_DESCRIPTIONS[newRole].noun}?`}
          detail={ROLE_DESCRIPTIONS[newRole].detail}
          confirmLabel="Change role"
          confirmVariant="primary"
          onConfirm={() => roleChange.mutateAsync({ userId, role: newRole })}
          onClose={() => setNewRole(null)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`Remove ${targetName}?`}
          detail="Access ends right away and the app signs out. Projects and uploaded captures stay with the team; work that has not synced from the phone is lost."
          confirmLabel="Remove"
          onConfirm={() => removal.mutateAsync({ userId })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </li>
  );
}
