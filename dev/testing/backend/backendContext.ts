import { randomUUID } from 'node:crypto';

import type { BackendContext, MemberContext, UserContext } from '@gablebid/backend/src/context';
import type { Member, Organization, Project } from '@gablebid/domain';
import type { CreateRequest } from 'firebase-admin/auth';

import { createEmulatorContext } from '../../emulatorContext';
import { saveDocuments } from '../../seed/seedContext';
import { buildMember, buildOrganization, buildProject } from '../builders/coreBuilders';

// The Functions emulator serves another project, so no trigger reacts to these tests' writes.
const HANDLER_PROJECT_ID = 'demo-gablebid-handlers';

interface ContextOptions extends Partial<BackendContext> {
  organization?: Partial<Organization>;
  member?: Partial<Member>;
  project?: Partial<Project>;
}

export function createBackendContext(overrides: Partial<BackendContext> = {}): BackendContext {
  return { ...createEmulatorContext(HANDLER_PROJECT_ID), ...overrides };
}

/** A new signed-in user without an organization. */
export async function createUserContext(
  userFields: CreateRequest = {},
  overrides: Partial<BackendContext> = {},
): Promise<UserContext> {
  const context = createBackendContext(overrides);
  const { uid, email, emailVerified } = await context.auth.createUser({
    email: `${randomUUID()}@example.com`,
    ...userFields,
  });
  const now = Math.floor(Date.now() / 1000);
  const firebase = { identities: {}, sign_in_provider: 'password' };
  const token = {
    uid,
    sub: uid,
    email,
    email_verified: emailVerified,
    auth_time: now,
    iat: now,
    exp: now + 3600,
    aud: '',
    iss: '',
    firebase,
  };
  return { ...context, token };
}

/** The admin of a new organization. */
export async function createMemberContext({
  organization: organizationFields,
  member: memberFields,
  project: _project,
  ...overrides
}: ContextOptions = {}): Promise<MemberContext & { organization: Organization }> {
  const context = createBackendContext(overrides);
  const organization = buildOrganization(organizationFields);
  const member = buildMember({ orgId: organization.id, ...memberFields });
  await Promise.all([
    saveDocuments(context.db, 'organizations', [organization]),
    saveDocuments(context.db, 'members', [member]),
  ]);
  return { ...context, organization, member };
}

/** The admin of a new organization that has one project. */
export async function createProjectContext(
  options: ContextOptions = {},
): Promise<MemberContext & { organization: Organization; project: Project }> {
  const context = await createMemberContext(options);
  const project = buildProject({
    orgId: context.member.orgId,
    createdBy: context.member.userId,
    ...options.project,
  });
  await saveDocuments(context.db, 'projects', [project]);
  return { ...context, project };
}
