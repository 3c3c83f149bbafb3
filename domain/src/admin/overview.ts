import type { Member, Organization } from '../accounts';
import type { Invite } from './invite';

export type TeamMember = Pick<Member, 'userId' | 'displayName' | 'email' | 'role'>;

/** Everything that the administrators' page shows. */
export interface AdminOverview {
  organization: Organization;
  logoUrl: string | null;
  /** Null when the BILLING_URL setting is empty. */
  billingUrl: string | null;
  /** Active members, sorted by name. */
  members: TeamMember[];
  /** Sorted by address. */
  invites: Invite[];
  /** Whether the caller's own address is verified. */
  isEmailVerified: boolean;
}
