import { DEMO_PASSWORD } from '@gablebid/dev/seed/demoLogins';
import { readSignInCode } from '@gablebid/dev/testing/accountCodes';
import { createFunctionsClient } from '@gablebid/dev/testing/adminClient';
import { buildEmail } from '@gablebid/dev/testing/builders/accountBuilders';
import { startDevice, stopDevices } from '@gablebid/dev/testing/device/testDevice';
import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { createCompanyWithProject, readFromServer } from '@gablebid/dev/testing/server';
import { screen, waitFor } from '@testing-library/react-native';

import { callFunction } from '@/api/callFunction';
import { selectDocuments } from '@/store/documentSelectors';
import { buildUpdate } from '@/store/writes';

afterEach(stopDevices);

async function signUp(email) {
  const services = await renderApp({ url: '/sign-up' });
  await fillField('Email', email);
  await fillField('Password', DEMO_PASSWORD);
  await pressControl('Create account');
  return services;
}

async function acceptInvite(email) {
  await pressControl('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', await readSignInCode(email));
  await fillField('Your name', 'Sam Ortiz');
  await pressControl('Accept invite');
}

test('creates an organization with a chosen currency and time zone', async () => {
  const { firebase } = await signUp(buildEmail());
  await fillField('Your name', 'Dana Reyes');
  await fillField('Business name', 'Summit Roofing');
  await pressControl('Roofing');

  await pressControl(/^Currency/);
  await fillField('Search', ' chf');
  await pressControl('CHF');
  await pressControl(/^Time zone/);
  await pressControl(/Berlin/);
  await pressControl('Create organization');

  await screen.findByTestId('home-screen');
  const { orgId } = await readFromServer('members', firebase.auth.currentUser.uid);
  expect(await readFromServer('organizations', orgId)).toMatchObject({
    currency: 'CHF',
    timeZone: 'Europe/Berlin',
  });
});

test('an invited teammate shares a project with the admin until they are removed', async () => {
  const { member: admin, project } = await createCompanyWithProject();
  const adminDevice = await startDevice(admin);
  const adminFunctions = await createFunctionsClient(admin);
  const email = buildEmail();
  await callFunction(adminFunctions, 'inviteMember', { email, role: 'member' });
  const { firebase, keyValueStorage } = await signUp(email);
  await acceptInvite(email);

  await pressControl(/Maple Street roof/);
  adminDevice.write(buildUpdate('projects', project, { title: 'Maple Street reroof' }));
  await screen.findByText('Maple Street reroof');
  await pressControl('Project details');
  await pressControl(/^Edit/);
  await fillField('Customer name', 'Elena Ortiz');
  await pressControl(/^Save/);
  await waitFor(() =>
    expect(selectDocuments(adminDevice.getState(), 'projects')).toMatchObject([
      { title: 'Maple Street reroof', customerName: 'Elena Ortiz' },
    ]),
  );

  const userId = firebase.auth.currentUser.uid;
  await callFunction(adminFunctions, 'removeMember', { userId });
  await screen.findByRole('button', { name: 'Sign in' });
  expect((await keyValueStorage.getAllKeys()).filter((key) => key.includes(userId))).toEqual([]);
});
