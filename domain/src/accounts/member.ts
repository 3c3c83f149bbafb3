import type { EpochMs, OrganizationChild } from '../core';

export const ROLES = ['admin', 'member'] as const;

export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', member: 'Member' };

export interface NotificationSettings {
  newLeadAlert: boolean;
  newLeadEmail: boolean;
}

/** `id` equals `userId`: a user belongs to one organization at a time. */
export interface Member extends OrganizationChild {
  userId: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  displayName: string;
  /** The address under which the membership began. It never changes. */
  email: string;
  notifications: NotificationSettings;
  /** Tokens whose `auth_time` (Unix seconds) is earlier are refused by rules and callables. */
  minAuthTime: number;
  createdAt: EpochMs;
}

export function buildActiveMember(
  fields: Pick<Member, 'orgId' | 'userId' | 'role' | 'displayName' | 'email' | 'createdAt'> &
    Partial<Pick<Member, 'minAuthTime'>>,
): Member {
  return {
    minAuthTime: 0,
    ...fields,
    id: fields.userId,
    status: 'active',
    notifications: { newLeadAlert: true, newLeadEmail: true },
  };
}

/** The first letters of the first and last words. */
export function getInitials(displayName: string): string {
  const [first, ...rest] = displayName.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [first, rest.at(-1)].join('').toUpperCase();
}
