import {
  createMemberContext,
  createUserContext,
} from '@gablebid/dev/testing/backend/backendContext';
import { buildEmail, buildInvite } from '@gablebid/dev/testing/builders/accountBuilders';

import { acceptInvite, getInviteCollection, listOwnInvites } from './invites';

async function setUpInvite({ emailVerified = true, ...inviteFields } = {}) {
  const { organization } = await createMemberContext();
  const context = await createUserContext({ emailVerified });
  const invite = buildInvite({
    orgId: organization.id,
    email: context.token.email,
    ...inviteFields,
  });
  await getInviteCollection(context.db).doc(invite.id).set(invite);
  const submitAcceptance = () =>
    acceptInvite(context, { inviteId: invite.id, displayName: 'Sam Ortiz' });
  return { context, invite, submitAcceptance };
}

test('lists the details of an invite for a verified address', async () => {
  const { context, invite } = await setUpInvite();

  expect((await listOwnInvites(context)).invites).toEqual([
    {
      id: invite.id,
      organizationName: 'Summit Roofing',
      invitedByName: 'Dana Reyes',
      role: 'member',
    },
  ]);
});

test('withholds the details from an unverified address', async () => {
  const { context } = await setUpInvite({ emailVerified: false });

  expect(await listOwnInvites(context)).toEqual({ invites: [], needsVerification: true });
});

test('grants the claims of the invite', async () => {
  const { context, invite, submitAcceptance } = await setUpInvite();

  await submitAcceptance();

  expect((await context.auth.getUser(context.token.uid)).customClaims).toEqual({
    orgId: invite.orgId,
    role: 'member',
  });
});

test('returns the same organization when the call is repeated', async () => {
  const { invite, submitAcceptance } = await setUpInvite();
  await submitAcceptance();

  expect(await submitAcceptance()).toEqual({ orgId: invite.orgId });
});

test('does not let a removed member use the invite again', async () => {
  const { context, submitAcceptance } = await setUpInvite();
  await submitAcceptance();

  await context.db.doc(`members/${context.token.uid}`).update({ status: 'removed' });

  await expect(submitAcceptance()).rejects.toMatchObject({ errorCode: 'invite_unavailable' });
});

test('refuses an invite for another address', async () => {
  const { submitAcceptance } = await setUpInvite({ email: buildEmail() });

  await expect(submitAcceptance()).rejects.toMatchObject({ errorCode: 'invite_unavailable' });
});

test('refuses a verified token after the account changed to the invited address', async () => {
  const { context, invite, submitAcceptance } = await setUpInvite({ email: buildEmail() });

  await context.auth.updateUser(context.token.uid, { email: invite.email, emailVerified: false });

  await expect(submitAcceptance()).rejects.toMatchObject({ errorCode: 'email_unverified' });
});

test('refuses an invite of a deleted organization', async () => {
  const { context, invite, submitAcceptance } = await setUpInvite();

  await context.db.doc(`organizations/${invite.orgId}`).delete();

  await expect(submitAcceptance()).rejects.toMatchObject({ errorCode: 'invite_unavailable' });
});

test('refuses a member of another organization', async () => {
  const { context, submitAcceptance } = await setUpInvite();

  await createMemberContext({ member: { userId: context.token.uid } });

  await expect(submitAcceptance()).rejects.toMatchObject({ errorCode: 'already_in_organization' });
});
