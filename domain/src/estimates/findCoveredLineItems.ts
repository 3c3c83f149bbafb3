import { isInstalledPrice } from '../matching';
import type { PriceItem } from '../priceBook';
import type { CalculatedTakeoff } from '../takeoff';
import type { LineItem } from './lineItem';

interface CoverageContext {
  lineItems: readonly LineItem[];
  priceItems: readonly PriceItem[];
  /** The takeoff of the estimate's scope items. */
  takeoff: CalculatedTakeoff;
}

function usesMaterial(task: LineItem, material: LineItem, takeoff: CalculatedTakeoff): boolean {
  if (task.kind !== 'task' || material.kind !== 'material') return false;
  const [taskLine, materialLine] = [task, material].map(({ scopeItemId, lineKey }) =>
    takeoff.lines.find(
      (line) => line.lineKey === lineKey && line.contributorIds.some((id) => id === scopeItemId),
    ),
  );
  if (!taskLine || !materialLine) {
    return (
      task.section === material.section &&
      task.description.toLowerCase().includes(material.description.toLowerCase())
    );
  }
  return (
    taskLine.includedLineKeys.includes(materialLine.lineKey) &&
    materialLine.contributorIds.some((id) => id === task.scopeItemId)
  );
}

/**
 * The lines that are billed twice if `lineItem` has an installed price: a material's tasks, or a
 * task's materials. A material summed over several rooms stays until every room's task covers it.
 */
export function findCoveredLineItems(
  lineItem: LineItem,
  { lineItems, priceItems, takeoff }: CoverageContext,
): LineItem[] {
  function hasInstalledPrice({ priceItemId }: LineItem): boolean {
    return priceItems.some(
      (priceItem) => priceItem.id === priceItemId && isInstalledPrice(priceItem),
    );
  }

  function listTasks(material: LineItem): LineItem[] {
    return lineItems.filter((task) => usesMaterial(task, material, takeoff));
  }

  if (!hasInstalledPrice(lineItem)) return [];
  if (lineItem.kind === 'material') return listTasks(lineItem);
  return lineItems.filter(
    (material) =>
      usesMaterial(lineItem, material, takeoff) && listTasks(material).every(hasInstalledPrice),
  );
}
