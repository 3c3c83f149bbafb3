import { omit } from 'es-toolkit';
import { get } from 'es-toolkit/compat';

import type { DocumentsById, StoredDocument, Write } from './writes';

type Update = Extract<Write, { type: 'update' | 'updateMapEntry' }>;

// Selectors reapply the whole outbox after every edit. Reusing results keeps the identity of the
// other documents, so their rows do not render again.
const lastResults = new WeakMap<Update, { source: StoredDocument; result: StoredDocument }>();

function getUpdatedFields(document: StoredDocument, update: Update): Record<string, unknown> {
  if (update.type === 'update') return update.fields;
  const { field, key, value } = update;
  const entries: Record<string, object> = get(document, field, {});
  return { [field]: value ? { ...entries, [key]: value } : omit(entries, [key]) };
}

function applyUpdate(source: StoredDocument, update: Update): StoredDocument {
  const lastResult = lastResults.get(update);
  if (lastResult?.source === source) return lastResult.result;
  const result = { ...source, ...getUpdatedFields(source, update) };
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
