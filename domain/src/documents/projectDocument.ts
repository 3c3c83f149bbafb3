import type { EpochMs, ProjectChild } from '../core';
import { sortEstimates, type Estimate } from '../estimates';
import type { DocumentOptions } from './documentOptions';
import { DOCUMENT_STRUCTURES, type DocumentType } from './documentTypes';
import type { DocumentSnapshot } from './snapshot';

export type DocumentStatus = 'draft' | 'final' | 'sent';

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  draft: 'Draft',
  final: 'Final',
  sent: 'Sent',
};

export interface DraftFields extends DocumentOptions {
  type: DocumentType;
  /** Prose only. Figures, pictures and terms are rendered from the snapshot. */
  markdown: string;
}

export interface ProjectDocument extends ProjectChild, DraftFields {
  /** Sequential within the organization and type. */
  number: number;
  status: DocumentStatus;
  /** Null while `status` is `draft`. */
  snapshot: DocumentSnapshot | null;
  /** Null until a device has printed and uploaded the final document. */
  pdfKey: string | null;
  /** The time of the latest edit, which identifies the revision that a member finalizes. */
  updatedAt: EpochMs;
  sentAt: EpochMs | null;
}

export function buildDraftDocument(
  base: ProjectChild,
  fields: DraftFields,
  number: number,
): ProjectDocument {
  return {
    ...fields,
    ...base,
    number,
    status: 'draft',
    snapshot: null,
    pdfKey: null,
    updatedAt: base.createdAt,
    sentAt: null,
  };
}

/** Formats a document as "Proposal P-1001". */
export function formatDocumentName({ type, number }: ProjectDocument): string {
  const { label, numberPrefix } = DOCUMENT_STRUCTURES[type];
  return `${label} ${numberPrefix}-${number}`;
}

/** True when the document cannot become final, because it prints prices that are not final. */
export function needsFinalEstimate(
  { type, estimateId, priceDetail }: DraftFields,
  estimate: Estimate | undefined,
): boolean {
  const hasPrices =
    DOCUMENT_STRUCTURES[type].isOffer || (estimateId !== null && priceDetail !== 'none');
  return hasPrices && estimate?.status !== 'final';
}

export function findNewerEstimate(
  { estimateId }: DocumentOptions,
  estimates: readonly Estimate[],
): Estimate | null {
  const [newestEstimate] = sortEstimates(estimates);
  return estimateId && newestEstimate && newestEstimate.id !== estimateId ? newestEstimate : null;
}
