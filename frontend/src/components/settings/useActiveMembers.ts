import type { Member } from '@gablebid/domain';

import { useDocuments } from '@/hooks/useDocuments';

/** The organization's active members, sorted by name. */
export function useActiveMembers(): Member[] {
  return useDocuments('members')
    .filter(({ status }) => status === 'active')
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
