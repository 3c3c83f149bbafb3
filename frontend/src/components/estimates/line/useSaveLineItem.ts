import {
  calculateTakeoff,
  findCoveredLineItems,
  type Estimate,
  type LineItem,
  type LineItemFields,
} from '@gablebid/domain';

import { useOptionalScopeSync } from '@/components/takeoff/useOptionalScopeSync';
import { useConfirm } from '@/components/ui';
import { useAppStore } from '@/hooks/useStore';
import { selectDocuments } from '@/store/documentSelectors';
import { buildUpdate } from '@/store/writes';

import { useEstimateWrite } from '../useEstimateWrite';
import { selectLineItems } from '../useLineItems';
import { useLineActions } from './useLineActions';
import { usePriceBookUpdate } from './usePriceBookUpdate';

/** Pass `lineItem` as it was when editing began, so that a teammate's edit of another field is kept. */
export function useSaveLineItem(
  estimate: Estimate,
  lineItem: LineItem,
): (line: LineItemFields) => Promise<boolean> {
  const store = useAppStore();
  const confirm = useConfirm();
  const writeEstimate = useEstimateWrite();
  const syncOptionalScope = useOptionalScopeSync(estimate);
  const { recordChoice } = usePriceBookUpdate();
  const { deleteLineItems } = useLineActions(estimate);

  async function offerToRemoveCoveredLines(savedLineItem: LineItem): Promise<void> {
    const coveredLineItems = findCoveredLineItems(savedLineItem, {
      lineItems: selectLineItems(store.getState(), estimate),
      priceItems: selectDocuments(store.getState(), 'priceItems'),
      takeoff: calculateTakeoff(Object.values(estimate.scopeItems)),
    });
    if (coveredLineItems.length === 0) return;
    const names = coveredLineItems.map(({ description }) => `“${description}”`).join(' and ');
    const isConfirmed = await confirm({
      title: 'This price covers labor and material',
      message: `Remove ${names}, so that nothing is charged twice?`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
    });
    if (isConfirmed) deleteLineItems(coveredLineItems);
  }

  return async function saveLineItem(line) {
    if (
      !writeEstimate(`Edit ${line.description}`, estimate, [
        buildUpdate('lineItems', lineItem, line),
      ])
    )
      return false;
    if (line.optional !== lineItem.optional) syncOptionalScope();
    if (line.priceItemId !== lineItem.priceItemId) {
      recordChoice(lineItem, line);
      await offerToRemoveCoveredLines({ ...lineItem, ...line });
    }
    return true;
  };
}
