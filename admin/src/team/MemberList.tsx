import { formatCount, type TeamMember } from '@gablebid/domain';
import type { ReactElement } from 'react';

import { MemberRow } from './MemberRow';

interface MemberListProps {
  members: TeamMember[];
  ownUserId: string;
}

export function MemberList({ members, ownUserId }: MemberListProps): ReactElement {
  const adminCount = members.filter(({ role }) => role === 'admin').length;
  return (
    <>
      <h3 className="overline list-title">{formatCount(members.length, 'member')}</h3>
      <ul aria-label="Members" className="list">
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isSelf={member.userId === ownUserId}
            isLastAdmin={member.role === 'admin' && adminCount === 1}
          />
        ))}
      </ul>
    </>
  );
}
