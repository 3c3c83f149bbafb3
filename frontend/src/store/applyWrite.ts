import { applyScopePatches, type Estimate } from '@gablebid/domain';

import type { DocumentsById, StoredDocument, Write } from './writes';

type Update = Extract<Write, { type: 'update' | 'updateScopeItems' }>;

// Selectors reapply the whole outbox after every edit. Reusing results keeps the identity of the
// other documents, so their rows do not render again.
const lastResults = new WeakMap<Update, { source: StoredDocument; result: StoredDocument }>();

function applyUpdate(source: StoredDocument, update: Update): StoredDocument {
  const lastResult = lastResults.get(update);
  if (lastResult?.source === source) return lastResult.result;
  const result =
    update.type === 'update'
      ? { ...source, ...update.fields }
      : applyScopePatches(source as Estimate, update.patches);
  lastResults.set(update, { source, result });
  return result;
}

/** Applies `write` to `documents` in place, as Firestore would: an update never recreates a document. */
export function applyWrite(documents: DocumentsById, write: Write): void {
  const document = documents[write.id];
  // A document that the listener has delivered is at least as new as the queued one.
  if (write.type === 'create') documents[write.id] = document ?? write.document;
  else if (write.type === 'delete') delete documents[write.id];
  else if (document) documents[write.id] = applyUpdate(document, write);
}
