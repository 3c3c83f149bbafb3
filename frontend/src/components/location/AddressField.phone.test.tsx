import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { createCompany, listOnServer } from '@gablebid/dev/testing/server';
import { screen, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync, reverseGeocodeAsync } from 'expo-location';

const COORDINATES = { lat: 39.7392, lng: -104.9903 };

async function locateNewProject() {
  const { member } = await createCompany();
  await renderApp({ member, url: '/projects/new' });
  await fillField('Project name', 'Maple Street roof');
  await fillField('Customer name', 'Elena Novak');
  await pressControl('Use my location');
  return member.orgId;
}

async function submitProject(orgId) {
  await pressControl('Create project');
  return waitFor(async () => {
    const [project] = await listOnServer('projects', orgId);
    expect(project).toBeDefined();
    return project;
  });
}

test('acceptance check 12: with location denied, the address is typed by hand', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const orgId = await locateNewProject();

  await screen.findByRole('button', { name: 'Open settings' });
  await fillField('Address', '418 Maple St');

  expect(await submitProject(orgId)).toMatchObject({ address: '418 Maple St', lat: null });
});

test('fills in the address and the coordinates', async () => {
  reverseGeocodeAsync.mockResolvedValueOnce([
    { streetNumber: '418', street: 'Maple St', city: 'Denver', region: 'CO', postalCode: '80202' },
  ]);
  const orgId = await locateNewProject();

  await screen.findByDisplayValue('418 Maple St, Denver, CO 80202');

  expect(await submitProject(orgId)).toMatchObject(COORDINATES);
});

test('keeps the coordinates when there is no signal to look up the address', async () => {
  reverseGeocodeAsync.mockRejectedValueOnce(new Error('Network unavailable.'));
  const orgId = await locateNewProject();

  await screen.findByText(/could not be looked up/);

  expect(await submitProject(orgId)).toMatchObject({ ...COORDINATES, address: null });
});
