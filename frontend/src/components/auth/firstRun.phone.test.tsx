import { randomUUID } from 'node:crypto';

import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { screen } from '@testing-library/react-native';

test('acceptance check 1: a new account creates an organization and sees the empty project list', async () => {
  await renderApp();

  await pressControl('Create an account');
  await fillField('Email', `${randomUUID()}@example.com`);
  await fillField('Password', 'correct-horse');
  await pressControl('Create account');
  await fillField('Your name', 'Dana Reyes');
  await fillField('Business name', 'Summit Roofing');
  await pressControl('Roofing');
  await pressControl('Create organization');
  await pressControl('Projects', 'tab');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
