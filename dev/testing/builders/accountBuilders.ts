import { randomUUID } from 'node:crypto';

import type { Invite } from '@gablebid/domain';

export function buildEmail(): string {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

export function buildInvite(fields: Partial<Invite> = {}): Invite {
  return {
    id: randomUUID(),
    orgId: 'org-1',
    email: buildEmail(),
    role: 'member',
    invitedByName: 'Dana Reyes',
    createdAt: Date.now(),
    ...fields,
  };
}
