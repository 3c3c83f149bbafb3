import {
  AppError,
  buildDocumentMediaPrefix,
  type CallableInput,
  type CallableOutput,
} from '@gablebid/domain';

import type { MemberContext } from '../context';
import { getCollection } from '../database';

/** Deletes a draft. An absent document counts as deleted, so the call can be repeated. */
export async function deleteDocument(
  { db, member, objectStore }: MemberContext,
  { documentId }: CallableInput<'deleteDocument'>,
): Promise<CallableOutput<'deleteDocument'>> {
  const reference = getCollection(db, 'documents').doc(documentId);
  const deletedDraft = await db.runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (document?.orgId !== member.orgId) return null;
    if (document.status !== 'draft') {
      throw new AppError(
        'document_final',
        `documentId ${documentId} has status ${document.status}.`,
      );
    }
    transaction.delete(reference);
    return document;
  });
  // An interrupted finalization leaves copies of pictures.
  if (deletedDraft) {
    await objectStore.deleteByPrefix(buildDocumentMediaPrefix('documents', deletedDraft));
  }
  return {};
}
