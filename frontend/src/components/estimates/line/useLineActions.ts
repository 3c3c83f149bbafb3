import { formatCount, getSortAfter, type Estimate, type LineItem } from '@gablebid/domain';

import { useAppStore } from '@/hooks/useStore';
import { useCreateProjectChild } from '@/hooks/useWrite';
import { buildCreate, buildDelete } from '@/store/writes';

import { showUndoToast } from '../showUndoToast';
import { useEstimateWrite } from '../useEstimateWrite';
import { selectLineItems } from '../useLineItems';

interface LineActions {
  duplicateLineItem: (lineItem: LineItem) => void;
  deleteLineItems: (lineItems: LineItem[]) => void;
}

export function useLineActions(estimate: Estimate): LineActions {
  const store = useAppStore();
  const writeEstimate = useEstimateWrite();
  const createChild = useCreateProjectChild();

  function duplicateLineItem(lineItem: LineItem): void {
    // The copy is the member's own line: recalculation and regeneration must not replace it.
    const copy: LineItem = {
      ...lineItem,
      ...createChild(estimate.projectId),
      aiGenerated: false,
      edited: false,
      scopeItemId: null,
      lineKey: null,
      sort: getSortAfter(selectLineItems(store.getState(), estimate), lineItem),
    };
    writeEstimate(`Duplicate ${lineItem.description}`, estimate, [buildCreate('lineItems', copy)]);
  }

  function deleteLineItems(lineItems: LineItem[]): void {
    const names = lineItems.map(({ description }) => description).join(', ');
    writeEstimate(
      `Delete ${names}`,
      estimate,
      lineItems.map((lineItem) => buildDelete('lineItems', lineItem)),
    );
    showUndoToast(`${formatCount(lineItems.length, 'item')} deleted`, () => {
      // The rules accept a create only in the name of the member who sends it.
      const writes = lineItems.map((lineItem) =>
        buildCreate('lineItems', {
          ...lineItem,
          ...createChild(estimate.projectId),
          id: lineItem.id,
        }),
      );
      writeEstimate(`Restore ${names}`, estimate, writes);
    });
  }

  return { duplicateLineItem, deleteLineItems };
}
