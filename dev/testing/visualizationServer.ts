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

/** A company whose project has one stored photo of a house. */
export async function createProjectWithPhoto(
  fields: { organization?: Partial<Organization>; photo?: Partial<Capture> } = {},
): Promise<{ member: Member; project: Project; photo: Capture }> {
  const { member, project } = await createCompanyWithProject({
    organization: fields.organization,
    project: { trade: 'painting' },
  });
  const owner = buildChildOf(project);
  const storageKey = buildMediaKey('captures', owner, 'photo.jpg');
  const photo = buildCapture({ ...owner, storageKey, ...fields.photo });
  await createLocalObjectStore('').putObject(
    storageKey,
    await readPicture('exteriorHouse'),
    'image/jpeg',
  );
  await saveOnServer('captures', [photo]);
  return { member, project, photo };
}
