import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import {
  createCompany,
  createCompanyWithProject,
  createMemberAccount,
  readFromServer,
} from '@gablebid/dev/testing/server';
import { ERROR_MESSAGES } from '@gablebid/domain';
import { screen, waitFor } from '@testing-library/react-native';

async function renameMember(displayName) {
  await pressControl(/^Profile/);
  await fillField('Your name', displayName);
  await pressControl('Save');
}

function waitForMember({ id }, expected) {
  return waitFor(async () => expect(await readFromServer('members', id)).toMatchObject(expected));
}

test('saves a notification setting', async () => {
  const { member } = await createCompany();
  await renderApp({ member, url: '/settings/notifications' });

  await pressControl('Send me an email', 'switch');

  await waitForMember(member, { notifications: { newLeadAlert: true, newLeadEmail: false } });
});

test('lists active members only', async () => {
  const { member } = await createCompany();
  await createMemberAccount({ orgId: member.orgId, displayName: 'Marcus Bell' });
  await createMemberAccount({ orgId: member.orgId, displayName: 'Sam Ortiz', status: 'removed' });

  await renderApp({ member, url: '/settings/organization' });

  await screen.findByText('Marcus Bell');
  expect(screen.queryByText('Sam Ortiz')).not.toBeOnTheScreen();
});

test('erases the stored data on sign-out when everything has synced', async () => {
  const { member } = await createCompany();
  const { keyValueStorage } = await renderApp({ member, url: '/settings' });

  await pressControl('Sign out');
  await pressControl('Sign out now');

  await screen.findByRole('button', { name: 'Sign in' });
  expect((await keyValueStorage.getAllKeys()).filter((key) => key.includes(member.id))).toEqual([]);
});

test('warns about unsynced work on sign-out and sends it after the next sign-in', async () => {
  const { member } = await createCompany();
  const { networkMonitor, keyValueStorage } = await renderApp({ member, url: '/settings' });
  await screen.findByTestId('settings-screen');
  networkMonitor.setOnline(false);
  await renameMember('Dana Novak');

  await pressControl('Sign out');
  await screen.findByText('1 change has not synced');
  await pressControl('Sign out anyway');
  await screen.findByRole('button', { name: 'Sign in' });
  screen.unmount();
  await renderApp({ member, services: { keyValueStorage } });

  await waitForMember(member, { displayName: 'Dana Novak' });
});

test('tells the last admin of a team to hand over before deleting the account', async () => {
  const { member } = await createCompany();
  await createMemberAccount({ orgId: member.orgId, role: 'member' });

  await renderApp({ member, url: '/settings/delete-account' });

  expect(await screen.findByText(ERROR_MESSAGES.admin_handover_required)).toBeOnTheScreen();
});

test("deletes a sole member's account with the organization's projects", async () => {
  const { member, project } = await createCompanyWithProject();
  await renderApp({ member, url: '/settings/delete-account' });

  await pressControl('Delete my account');
  await pressControl('Delete forever');

  await screen.findByText('Your account has been deleted.');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await readFromServer('projects', project.id)).toBeUndefined());
});
