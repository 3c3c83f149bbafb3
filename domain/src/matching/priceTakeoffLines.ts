import { pick } from 'es-toolkit';

import { LINE_ITEM_DEFAULTS, type LineItemFields } from '../estimates/lineItem';
import type { TakeoffLine } from '../takeoff';
import { createAliasLookup } from './aliases';
import { applyPriceItem } from './applyPriceItem';
import { createPriceMatcher } from './createPriceMatcher';
import { getPriceScope, isInstalledPrice } from './indexedItem';
import type { MatchablePriceItem } from './types';

function buildUnpricedLine(line: TakeoffLine, aiGenerated: boolean): LineItemFields {
  return {
    ...LINE_ITEM_DEFAULTS,
    ...pick(line, [
      'kind',
      'trade',
      'description',
      'section',
      'qty',
      'unroundedQty',
      'unit',
      'formula',
      'isEstimated',
      'sourceCaptureIds',
      'scopeItemId',
      'lineKey',
    ]),
    coverage: line.coverage ?? null,
    unitPriceCents: 0,
    markupPct: 0,
    needsPrice: true,
    aiGenerated,
  };
}

/**
 * A bare noun such as "Vinyl siding" may be a material price or an installed price. When the
 * takeoff lists the material separately, it prices that line and is only suggested for the task.
 */
function isAmbiguousForTask(line: TakeoffLine, item: MatchablePriceItem): boolean {
  return (
    line.includedLineKeys.length > 0 &&
    getPriceScope(item) === 'unstated' &&
    createAliasLookup([item])(line).length === 0
  );
}

function includesLine(task: TakeoffLine, line: TakeoffLine): boolean {
  return (
    task.scopeItemId === line.scopeItemId &&
    task.section === line.section &&
    task.trade === line.trade &&
    task.includedLineKeys.includes(line.lineKey)
  );
}

/** Prices each line from the book, and omits the materials that an installed price includes. */
export function priceTakeoffLines(
  lines: readonly TakeoffLine[],
  priceItems: readonly MatchablePriceItem[],
  { aiGenerated }: { aiGenerated: boolean },
): LineItemFields[] {
  const matcher = createPriceMatcher(priceItems);
  const itemsById = new Map(priceItems.map((item) => [item.id, item]));

  const results = lines.map((line) => {
    const { priceItemId, suggestedPriceItemIds } = matcher.matchLine(line);
    const item = itemsById.get(priceItemId ?? '');
    const unpricedLine = buildUnpricedLine(line, aiGenerated);
    const priceFields =
      item && !isAmbiguousForTask(line, item) && applyPriceItem(unpricedLine, item);
    return priceFields
      ? { line, fields: { ...unpricedLine, ...priceFields }, isInstalled: isInstalledPrice(item) }
      : {
          line,
          fields: {
            ...unpricedLine,
            suggestedPriceItemIds: item ? [item.id] : suggestedPriceItemIds,
          },
        };
  });

  const installedTasks = results.filter(({ isInstalled }) => isInstalled);
  return results
    .filter(({ line }) => !installedTasks.some((task) => includesLine(task.line, line)))
    .map(({ fields }) => fields);
}
