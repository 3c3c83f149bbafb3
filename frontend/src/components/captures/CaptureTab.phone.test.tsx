import {
  addFromLibrary,
  createPhotoAsset,
  objectStore,
  renderNewProject,
  waitForUploads,
} from '@gablebid/dev/testing/jest/capture/captureScreens';
import { pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { writeCacheFile } from '@gablebid/dev/testing/media/captureFiles';
import { screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

test('acceptance check 2: a photo taken online appears in the gallery as done', async () => {
  const { project } = await renderNewProject();

  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('1 capture');
  await waitForUploads(project);

  expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  expect(screen.queryByText(/pending|uploading|failed/)).not.toBeOnTheScreen();
});

test('acceptance check 3: a voice note is pending offline, then uploads and gets a transcript', async () => {
  const { services } = await renderNewProject();
  await screen.findByText('No captures yet');
  services.networkMonitor.setOnline(false);

  await pressControl('Add voice note');
  await pressControl('Start recording');
  await pressControl('Stop and save');
  await pressControl('1 capture');
  expect(await screen.findByText('pending')).toBeOnTheScreen();
  services.networkMonitor.setOnline(true);

  expect(await screen.findByText(/Sample transcript/)).toBeOnTheScreen();
  expect(screen.queryByText('pending')).not.toBeOnTheScreen();
});

test('compresses a library video and takes evenly spaced frames', async () => {
  const { project } = await renderNewProject();

  await addFromLibrary([{ type: 'video', uri: writeCacheFile('mov', 'original video') }]);

  const [capture] = await waitForUploads(project);
  expect(String(await objectStore.getObject(capture.storageKey))).toBe('compressed');
  expect(capture.frames.map(({ atSeconds }) => atSeconds)).toEqual([2, 6, 10]);
});

test('recovers the selection after Android kills the app behind the picker', async () => {
  const { project, services } = await renderNewProject();
  launchImageLibraryAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Add from library');
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());

  screen.unmount();
  getPendingResultAsync.mockResolvedValueOnce({ assets: [await createPhotoAsset()] });
  await renderApp({ services });

  expect(await waitForUploads(project)).toMatchObject([{ projectId: project.id }]);
});
