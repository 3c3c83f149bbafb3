import {
  getNextSort,
  pickLineValues,
  recalculateLines,
  SHARED_SECTION,
  type Estimate,
  type ScopeChanges,
} from '@gablebid/domain';
import { compact, keyBy } from 'es-toolkit';
import { toast } from 'sonner-native';

import { useEstimateWrite } from '@/components/estimates/useEstimateWrite';
import { selectLineItems } from '@/components/estimates/useLineItems';
import { useAppStore } from '@/hooks/useStore';
import { useCreateProjectChild } from '@/hooks/useWrite';
import { selectDocuments, selectDocumentsById } from '@/store/documentSelectors';
import { buildCreate, buildDelete, buildMapEntryUpdate, buildUpdate } from '@/store/writes';

import { describeKeptLines } from './describeKeptLines';

/**
 * The returned function saves scope changes together with their recalculated lines, and `estimate`
 * itself when it is a new draft. It returns false when a limit refuses the change.
 */
export function useScopeWrite(
  estimate: Estimate,
): (label: string, scopeChanges: ScopeChanges) => boolean {
  const store = useAppStore();
  const writeEstimate = useEstimateWrite();
  const createChild = useCreateProjectChild();

  return function writeScope(label, requestedChanges) {
    const state = store.getState();
    const { id: estimateId, projectId } = estimate;
    const savedEstimate = selectDocumentsById(state, 'estimates', projectId)[estimateId];
    const lineItems = selectLineItems(state, estimate);
    const { scopeChanges, createdLines, updates, deletedLines, keptLines } = recalculateLines(
      { scopeItems: savedEstimate?.scopeItems ?? {}, scopeChanges: requestedChanges, lineItems },
      selectDocuments(state, 'priceItems'),
    );
    const scopeWrites = savedEstimate
      ? Object.entries(scopeChanges).map(([key, value]) =>
          buildMapEntryUpdate('estimates', estimate, { field: 'scopeItems', key, value }),
        )
      : [
          buildCreate('estimates', {
            ...estimate,
            scopeItems: keyBy(compact(Object.values(scopeChanges)), ({ id }) => id),
          }),
        ];

    let nextSort = getNextSort(lineItems);
    const isWritten = writeEstimate(label, savedEstimate ?? estimate, [
      ...scopeWrites,
      ...deletedLines.map((lineItem) => buildDelete('lineItems', lineItem)),
      ...createdLines.map((line) =>
        buildCreate('lineItems', {
          ...line,
          ...createChild(projectId),
          estimateId,
          sort: nextSort++,
          baseValues: pickLineValues(line),
        }),
      ),
      ...updates.map(({ lineItem, nextLine }) => {
        // The shared section stays below the sections that it serves.
        const movesToEnd = nextLine.section === SHARED_SECTION && createdLines.length > 0;
        return buildUpdate('lineItems', lineItem, {
          ...nextLine,
          sort: movesToEnd ? nextSort++ : lineItem.sort,
        });
      }),
    ]);
    if (isWritten && keptLines.length > 0) toast.info(describeKeptLines(keptLines));
    return isWritten;
  };
}
