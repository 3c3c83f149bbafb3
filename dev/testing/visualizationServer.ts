import {
  buildMediaKey,
  type Capture,
  type Member,
  type Organization,
  type Project,
} from '@gablebid/domain';

import { buildCapture, buildChildOf } from './builders/coreBuilders';
import { createCompanyWithProject, saveOnServer } from './server';
import { createLocalObjectStore } from '../fakes/localObjectStore';
import { readPicture } from '../seed/pictures';

/** Stores a photo of a house at 1,600 × 1,200 pixels, with its capture. */
export async function savePhotoOnServer(
  project: Project,
  fields?: Partial<Capture>,
): Promise<Capture> {
  const owner = buildChildOf(project);
  const storageKey = buildMediaKey('captures', owner, 'photo.jpg');
  const photo = buildCapture({ ...owner, storageKey, ...fields });
  await createLocalObjectStore('').putObject(
    storageKey,
    await readPicture('exteriorHouse'),
    'image/jpeg',
  );
  await saveOnServer('captures', [photo]);
  return photo;
}

/** A company whose project has one stored photo of a house. */
export async function createProjectWithPhoto(
  fields: { organization?: Partial<Organization>; photo?: Partial<Capture> } = {},
): Promise<{ member: Member; project: Project; photo: Capture }> {
  const { member, project } = await createCompanyWithProject({
    organization: fields.organization,
    project: { trade: 'painting' },
  });
  return { member, project, photo: await savePhotoOnServer(project, fields.photo) };
}
