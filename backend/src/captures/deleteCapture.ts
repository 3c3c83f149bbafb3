import {
  AppError,
  buildDocumentMediaPrefix,
  canDeleteCapture,
  type CallableInput,
  type CallableOutput,
} from '@gablebid/domain';

import type { MemberContext } from '../context';
import { getCollection } from '../database';
import { deleteMedia } from '../media/deleteMedia';

/** Succeeds for an absent capture, so that a request can be repeated after a lost reply. */
export async function deleteCapture(
  context: MemberContext,
  { captureId }: CallableInput<'deleteCapture'>,
): Promise<CallableOutput<'deleteCapture'>> {
  const { db, member } = context;
  const reference = getCollection(db, 'captures').doc(captureId);
  const capture = (await reference.get()).data();
  if (capture?.orgId !== member.orgId) return {};
  if (!canDeleteCapture(member, capture)) {
    throw new AppError(
      'capture_delete_denied',
      `uid ${member.userId} does not own captureId ${captureId}.`,
    );
  }
  // Files go first: after an interruption the capture is still listed and can be deleted again.
  await deleteMedia(context, reference.path, buildDocumentMediaPrefix('captures', capture));
  const measurements = await getCollection(db, 'measurements')
    .where('orgId', '==', member.orgId)
    .where('captureId', '==', captureId)
    .get();
  const batch = db.batch().delete(reference);
  for (const { ref } of measurements.docs) batch.delete(ref);
  await batch.commit();
  return {};
}
