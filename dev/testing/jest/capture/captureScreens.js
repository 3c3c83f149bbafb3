import { waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState } from 'react-native';

import { createLocalObjectStore } from '../../../fakes/localObjectStore';
import { writeCacheFile } from '../../media/captureFiles';
import { buildTwoColorJpeg } from '../../media/capturePhotos';
import { createCompanyWithProject, listOnServer } from '../../server';
import { pressControl, renderApp } from '../renderApp';

export const objectStore = createLocalObjectStore('');

/** Opens a new project's gallery, or its capture screen when `mode` is given. */
export async function renderNewProject(mode = undefined) {
  const { member, project } = await createCompanyWithProject();
  const url = mode ? `/capture?projectId=${project.id}&mode=${mode}` : `/projects/${project.id}`;
  return { member, project, services: await renderApp({ member, url }) };
}

/** Resolves with the project's captures, oldest first, once `expectedCount` of them are uploaded. */
export function waitForUploads(project, expectedCount = 1) {
  return waitFor(async () => {
    const captures = await listOnServer('captures', project.orgId);
    expect(captures.map(({ uploadState }) => uploadState)).toEqual(
      Array(expectedCount).fill('done'),
    );
    return captures.sort((first, second) => first.createdAt - second.createdAt);
  });
}

export async function createPhotoAsset(options = {}) {
  return { type: 'image', uri: writeCacheFile('jpg', await buildTwoColorJpeg(options)) };
}

export async function addFromLibrary(assets) {
  launchImageLibraryAsync.mockResolvedValue({ assets });
  await pressControl('Add from library');
}

/** Returns a function that notifies the AppState listeners that are added from now on and not removed. */
export function interceptAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => listeners.forEach((listener) => listener(appState));
}
