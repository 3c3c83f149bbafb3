import { buildReceptionistConfig } from '@gablebid/dev/testing/builders/leadBuilders';
import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { createCompanyWithLeads } from '@gablebid/dev/testing/leadServer';
import { createCompany, readFromServer, saveOnServer } from '@gablebid/dev/testing/server';
import { act, screen, waitFor } from '@testing-library/react-native';

function waitForConfig({ orgId }, expectedFields) {
  return waitFor(async () =>
    expect(await readFromServer('receptionistConfigs', orgId)).toMatchObject(expectedFields),
  );
}

test('saves the first settings of an organization that has no number yet', async () => {
  const { member } = await createCompany();
  await renderApp({ member, url: '/settings/receptionist' });
  await screen.findByText('No number yet');

  await fillField('Greeting', ' Summit Roofing, hello! ');
  await pressControl(/^Saturday/);
  await pressControl('Open', 'tab');
  await pressControl('Opens later');
  await pressControl('Closes: switch AM and PM');
  await pressControl('Use for Saturday and Sunday', 'switch');
  await pressControl('Done');
  await pressControl('Remove Roofing');
  await pressControl('Add a question');
  await fillField('Question', 'How old is\nthe roof?');
  await pressControl('Save');
  await pressControl('Save changes');

  const range = { openMinute: 510, closeMinute: 300 };
  await waitForConfig(member, {
    greeting: 'Summit Roofing, hello!',
    hours: { saturday: range, sunday: range },
    services: [],
    questions: ['How old is the roof?'],
  });
});

test('turns the receptionist off without overwriting a teammate’s greeting', async () => {
  const { member } = await createCompanyWithLeads();
  await renderApp({ member, url: '/settings/receptionist' });

  await pressControl('Answer calls with AI', 'switch');
  await saveOnServer('receptionistConfigs', [
    buildReceptionistConfig(member.orgId, { greeting: 'Howdy.' }),
  ]);
  await pressControl('Save changes');

  await waitForConfig(member, { enabled: false, greeting: 'Howdy.' });
});

test('needs a connection to save', async () => {
  const { networkMonitor } = await renderApp({
    ...(await createCompany()),
    url: '/settings/receptionist',
  });
  await screen.findByLabelText('Greeting');

  act(() => networkMonitor.setOnline(false));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});
