import { buildMediaKey, type CallableInput, type CallableOutput } from '@gablebid/domain';
import { zip } from 'es-toolkit';

import type { MemberContext } from '../context';

export async function createDownloadUrls(
  { db, member, objectStore }: MemberContext,
  { files }: CallableInput<'createDownloadUrls'>,
): Promise<CallableOutput<'createDownloadUrls'>> {
  if (files.length === 0) return { urls: [] };
  const references = files.map((file) => db.collection(file.collection).doc(file.documentId));
  const snapshots = await db.getAll(...references, { fieldMask: ['orgId', 'projectId'] });
  const urls = zip(files, snapshots).map(async ([file, snapshot]) => {
    if (snapshot.get('orgId') !== member.orgId) return null;
    const owner = { id: snapshot.id, orgId: member.orgId, projectId: snapshot.get('projectId') };
    return objectStore.createDownloadUrl(buildMediaKey(file.collection, owner, file.fileName));
  });
  return { urls: await Promise.all(urls) };
}
