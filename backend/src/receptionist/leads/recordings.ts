import path from 'node:path';

import {
  buildOrganizationMediaPrefix,
  type CallableInput,
  type CallableOutput,
  type Lead,
} from '@gablebid/domain';
import { z } from 'zod';

import type { BackendContext, MemberContext } from '../../context';
import { getCollection, readOwnedDocument } from '../../database';

/** Where a call server uploads. No organization's media prefix matches, so a call cannot claim such a file. */
export const uploadedRecordingKeySchema = z
  .string()
  .max(500)
  .regex(
    /^(?:recordings|\d{4})(?:\/[\w-]+)+\.(?:mp3|wav)$/,
    'Expected an .mp3 or .wav key under recordings/ or YYYY/MM/DD/.',
  );

/** Moves the recording under the organization's prefix, so that it is deleted with the organization. */
export async function moveRecording(
  { db, objectStore }: BackendContext,
  { id, orgId, recordingKey: sourceKey }: Lead,
): Promise<void> {
  if (!sourceKey) return;
  const extension = path.extname(sourceKey);
  const recordingKey = `${buildOrganizationMediaPrefix(orgId)}leads/${id}/recording${extension}`;
  if (sourceKey === recordingKey || !(await objectStore.hasObject(sourceKey))) return;

  const contentType = extension === '.wav' ? 'audio/wav' : 'audio/mpeg';
  await objectStore.putObject(recordingKey, await objectStore.getObject(sourceKey), contentType);
  await getCollection(db, 'leads').doc(id).update({ recordingKey });
  await objectStore.deleteObject(sourceKey);
}

export async function createRecordingUrl(
  context: MemberContext,
  { leadId }: CallableInput<'createRecordingUrl'>,
): Promise<CallableOutput<'createRecordingUrl'>> {
  const { objectStore } = context;
  const { recordingKey } = await readOwnedDocument(context, 'leads', leadId);
  if (!recordingKey || !(await objectStore.hasObject(recordingKey))) return { url: null };
  return { url: await objectStore.createDownloadUrl(recordingKey) };
}
