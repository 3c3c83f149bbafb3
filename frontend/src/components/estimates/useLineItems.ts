import { sortLineItems, type Estimate, type LineItem } from '@gablebid/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store/createStore';
import { selectDocuments } from '@/store/documentSelectors';

/** Identifies an estimate. Unlike the estimate itself, it does not change with every edit. */
export type EstimateKey = Pick<Estimate, 'id' | 'projectId'>;

const NO_LINE_ITEMS: readonly LineItem[] = [];

const filterByEstimate = weakMapMemoize((lineItems: readonly LineItem[], estimateId: string) =>
  sortLineItems(lineItems.filter((lineItem) => lineItem.estimateId === estimateId)),
);

export function selectLineItems(state: RootState, estimate: EstimateKey): readonly LineItem[] {
  return filterByEstimate(selectDocuments(state, 'lineItems', estimate.projectId), estimate.id);
}

/** The estimate's lines in `sort` order, including unsynced changes. */
export function useLineItems(estimate: Estimate | null | undefined): readonly LineItem[] {
  return useAppSelector((state) => (estimate ? selectLineItems(state, estimate) : NO_LINE_ITEMS));
}
