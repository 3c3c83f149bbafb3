import { existsSync, truncateSync } from 'node:fs';

import { buildCaptureWithKeys } from '@gablebid/dev/testing/builders/captureBuilders';
import { buildChildOf } from '@gablebid/dev/testing/builders/coreBuilders';
import {
  addFromLibrary,
  createPhotoAsset,
  objectStore,
  renderNewProject,
  waitForUploads,
} from '@gablebid/dev/testing/jest/capture/captureScreens';
import { fillField, pressControl } from '@gablebid/dev/testing/jest/renderApp';
import { writeCacheFile } from '@gablebid/dev/testing/media/captureFiles';
import { listOnServer, saveOnServer } from '@gablebid/dev/testing/server';
import { ERROR_MESSAGES, LIMITS } from '@gablebid/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import sharp from 'sharp';

async function addScan(name, sizeBytes) {
  const uri = writeCacheFile('tmp', '');
  const filePath = uri.replace('file://', '');
  truncateSync(filePath, sizeBytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name, uri }] });
  await pressControl('Add 3D scan');
  return filePath;
}

describe('library', () => {
  test('compresses a photo and makes its thumbnail', async () => {
    const { project } = await renderNewProject();

    await addFromLibrary([await createPhotoAsset({ width: 4000, height: 3000 })]);

    const [capture] = await waitForUploads(project);
    expect(capture).toMatchObject({ width: 2048, height: 1536 });
    expect(await sharp(await objectStore.getObject(capture.thumbnailKey)).metadata()).toMatchObject(
      { width: 480, height: 360 },
    );
  });

  test('refuses a video over five minutes and keeps the rest of the selection', async () => {
    const { project, services } = await renderNewProject();
    jest.spyOn(services.mediaReader, 'getDurationSeconds').mockResolvedValueOnce(302);

    await addFromLibrary([
      { type: 'video', uri: writeCacheFile('mp4', 'video') },
      await createPhotoAsset(),
    ]);

    expect(await screen.findByText(ERROR_MESSAGES.video_too_long)).toBeOnTheScreen();
    expect(await waitForUploads(project)).toMatchObject([{ kind: 'photo' }]);
  });
});

describe('3D scan', () => {
  test('is listed with its name and size, and opens through the system', async () => {
    const { services } = await renderNewProject();

    await addScan('Kitchen.USDZ', 3000);
    await pressControl(/Kitchen\.USDZ/);
    await screen.findByText(/^3 KB/);
    await pressControl('Open scan');

    await waitFor(() =>
      expect(services.fileSharer.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'Kitchen.USDZ', contentType: 'model/vnd.usdz+zip' }),
      ),
    );
  });

  test('is moved out of the purgeable cache before it is queued', async () => {
    const { services } = await renderNewProject();
    await screen.findByText('No captures yet');
    services.networkMonitor.setOnline(false);

    const cachePath = await addScan('attic.glb', 100);

    await screen.findByText('pending');
    expect(existsSync(cachePath)).toBe(false);
  });

  test.each([
    ['plan.pdf', 100, 'scan_type_unsupported'],
    ['house.obj', LIMITS.maxScanBytes + 1, 'scan_too_large'],
  ])('%s of %i bytes is refused before upload', async (name, sizeBytes, errorCode) => {
    await renderNewProject();

    await addScan(name, sizeBytes);

    expect(await screen.findByText(ERROR_MESSAGES[errorCode])).toBeOnTheScreen();
    expect(await screen.findByText('No captures yet')).toBeOnTheScreen();
  });
});

describe('measurement', () => {
  test('saves a typed area under a suggested label', async () => {
    const { project } = await renderNewProject();

    await pressControl('Add measurement');
    await pressControl('Roof area');
    await fillField('Value', '12 x 14');
    await pressControl('Save measurement');

    expect(await screen.findByText('168 sqft')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listOnServer('measurements', project.orgId)).toMatchObject([
        { label: 'Roof area', value: 168, unit: 'sqft' },
      ]),
    );
  });

  test('shows an error at an unreadable value', async () => {
    await renderNewProject('measure');

    await fillField('Label', 'Ridge');
    await fillField('Value', 'abc');
    await pressControl('Save measurement');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a number like 24/);
  });
});

test('filters the gallery by kind', async () => {
  const { project } = await renderNewProject();
  await saveOnServer('captures', [
    buildCaptureWithKeys({ ...buildChildOf(project), caption: 'South slope' }),
    buildCaptureWithKeys({ ...buildChildOf(project), kind: 'scan3d', fileName: 'attic.glb' }),
  ]);

  await pressControl('3D scans');

  expect(await screen.findByText('attic.glb')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('South slope')).not.toBeOnTheScreen());
});

test('uploads a failed capture after Retry', async () => {
  const { project, services } = await renderNewProject();
  services.mediaStore.setMode('fail');
  await addFromLibrary([await createPhotoAsset()]);
  await screen.findByText('failed');

  services.mediaStore.setMode('normal');
  await pressControl('Retry upload');

  expect(await waitForUploads(project)).toMatchObject([{ kind: 'photo' }]);
});
