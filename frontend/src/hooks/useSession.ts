import type { Member, Organization } from '@gablebid/domain';
import { createContext } from 'react';

import type { Session } from '@/sync/openSession';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);
export const MemberContext = createContext<Member | null>(null);
export const OrganizationContext = createContext<Organization | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** The signed-in member. Available on every route under `app/(app)`. */
export function useMember(): Member {
  return useRequiredContext(MemberContext, 'MemberContext');
}

/** The member's organization. Available on every route under `app/(app)`. */
export function useOrganization(): Organization {
  return useRequiredContext(OrganizationContext, 'OrganizationContext');
}
