import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import {
  createCompany,
  createCompanyWithProject,
  listOnServer,
  readFromServer,
} from '@gablebid/dev/testing/server';
import { screen, waitFor } from '@testing-library/react-native';

test('saves a new project on the server', async () => {
  const { member } = await createCompany();
  await renderApp({ member, url: '/projects/new' });

  await fillField('Project name', 'Maple Street roof');
  await fillField('Customer name', 'Elena Novak');
  await pressControl('Create project');

  await waitFor(async () =>
    expect(await listOnServer('projects', member.orgId)).toMatchObject([
      { title: 'Maple Street roof' },
    ]),
  );
});

test('saves a changed status', async () => {
  const { member, project } = await createCompanyWithProject();
  await renderApp({ member, url: `/projects/${project.id}/edit` });

  await pressControl('Won');
  await pressControl('Save changes');

  await waitFor(async () =>
    expect(await readFromServer('projects', project.id)).toMatchObject({ status: 'won' }),
  );
});

test('shows an error at an empty project name', async () => {
  const { member } = await createCompany();
  await renderApp({ member, url: '/projects/new' });

  await pressControl('Create project');

  expect(await screen.findByText('Give the project a name.')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  const { member } = await createCompany();
  await renderApp({ member, url: '/projects/new' });

  await fillField('Project name', 'Maple');
  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
