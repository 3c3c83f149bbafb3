import { buildChildOf } from '@gablebid/dev/testing/builders/coreBuilders';
import { buildMask } from '@gablebid/dev/testing/builders/visualizationBuilders';
import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { listOnServer, saveOnServer } from '@gablebid/dev/testing/server';
import { createProjectWithPhoto } from '@gablebid/dev/testing/visualizationServer';
import { screen, waitFor } from '@testing-library/react-native';

function openForm({ member, project }) {
  return renderApp({ member, url: `/projects/${project.id}/visualize/new` });
}

function expectVariants({ member }, expected) {
  return waitFor(async () =>
    expect(await listOnServer('visualizations', member.orgId)).toMatchObject(expected),
  );
}

test('refuses a fifth color with a message', async () => {
  await openForm(await createProjectWithPhoto());

  for (const name of ['Slate blue', 'Warm white', 'Sage', 'Charcoal', 'Navy']) {
    await pressControl(name, 'checkbox');
  }

  expect(
    await screen.findByText('Up to 4 previews at a time. Remove one first.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Navy' })).not.toBeChecked();
});

test("paints a custom color on the photo's stored mask", async () => {
  const company = await createProjectWithPhoto();
  const mask = buildMask({
    ...buildChildOf(company.project),
    captureId: company.photo.id,
    surface: 'door',
  });
  await saveOnServer('masks', [mask]);
  await openForm(company);

  await screen.findByText('Edit the marked door');
  await pressControl('Custom color');
  await fillField('Paint name or code', 'SW 7588');
  await fillField('Hex value', 'a42e37');
  await pressControl('Add color');
  await screen.findByRole('checkbox', { name: 'SW 7588', checked: true });
  await pressControl('Make preview');

  await expectVariants(company, [
    { label: 'SW 7588', colorHex: '#A42E37', maskId: mask.id, state: 'done' },
  ]);
});

test('waits for the photo to upload and then starts', async () => {
  const company = await createProjectWithPhoto({ photo: { uploadState: 'queued' } });
  await openForm(company);
  await pressControl('Sage', 'checkbox');
  await pressControl('Make preview');
  await screen.findByText('Waiting for the photo to upload');

  await saveOnServer('captures', [{ ...company.photo, uploadState: 'done' }]);

  await expectVariants(company, [{ label: 'Sage' }]);
});
