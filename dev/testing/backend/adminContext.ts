import type { MemberContext } from '@gablebid/backend/src/context';
import { readOwnedDocument } from '@gablebid/backend/src/database';
import type { Member, Organization } from '@gablebid/domain';

import { createMemberContext } from './backendContext';
import { saveDocuments } from '../../seed/seedContext';
import { buildMember } from '../builders/coreBuilders';

async function createAuthUser({ auth, member }: MemberContext): Promise<void> {
  await auth.createUser({ uid: member.userId, email: member.email, emailVerified: true });
}

/** The admin of a new organization, with an Auth user whose address is verified. */
export async function createAdminContext(
  options: Parameters<typeof createMemberContext>[0] = {},
): Promise<MemberContext> {
  const context = await createMemberContext(options);
  await createAuthUser(context);
  return context;
}

/** Adds a member with an Auth user to the organization of `context`, and returns that member's context. */
export async function addTeammate(
  context: MemberContext,
  fields: Partial<Member> = {},
): Promise<MemberContext> {
  const member = buildMember({ orgId: context.member.orgId, role: 'member', ...fields });
  const teammateContext = { ...context, member };
  await Promise.all([
    saveDocuments(context.db, 'members', [member]),
    createAuthUser(teammateContext),
  ]);
  return teammateContext;
}

export function readOrganization(context: MemberContext): Promise<Organization> {
  return readOwnedDocument(context, 'organizations', context.member.orgId);
}
