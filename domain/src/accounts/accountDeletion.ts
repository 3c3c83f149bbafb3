import type { Member } from './member';

/** `blocked`: the deletion would leave a team without an admin. */
export type AccountDeletionScope = 'account' | 'organization' | 'blocked';

/** What deleting the account of `member` removes, given all `members` of the organization. */
export function getAccountDeletionScope(
  member: Member,
  members: readonly Member[],
): AccountDeletionScope {
  const teammates = members.filter(({ id, status }) => status === 'active' && id !== member.id);
  if (teammates.length === 0) return 'organization';
  const isLastAdmin = member.role === 'admin' && teammates.every(({ role }) => role !== 'admin');
  return isLastAdmin ? 'blocked' : 'account';
}
