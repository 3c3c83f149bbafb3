import type { EpochMs, ProjectChild } from '../core';
import type { StoredScopeItem } from '../takeoff';

export interface Estimate extends ProjectChild {
  /** Assigned by the server; null while a draft made on the phone has not synced. */
  version: number | null;
  status: 'draft' | 'final';
  taxPct: number;
  discountCents: number;
  depositPct: number;
  /** A map by id, so that concurrent edits of different scope items merge. */
  scopeItems: Record<string, StoredScopeItem>;
  /** Stored by the server on generation and finalization. A draft's totals come from its lines. */
  subtotalCents: number;
  totalCents: number;
  /** Written with every change to the lines, so one trigger per batch updates the project summary. */
  updatedAt: EpochMs;
}

export function buildDraftEstimate(base: ProjectChild, taxPct: number): Estimate {
  return {
    ...base,
    version: null,
    status: 'draft',
    taxPct,
    discountCents: 0,
    depositPct: 0,
    scopeItems: {},
    subtotalCents: 0,
    totalCents: 0,
    updatedAt: base.createdAt,
  };
}
