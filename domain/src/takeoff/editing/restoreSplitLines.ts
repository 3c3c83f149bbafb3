import { isQuantityStale, requantifyLine } from './requantifyLine';
import { pickLineValues, type LineItem } from '../../estimates';
import type { CalculatedLine } from '../lines/buildLine';
import type { StoredScopeItem } from '../types';

type ScopeItems = Record<string, StoredScopeItem>;

/** An estimate's line with its takeoff line, if the merged scope still has one. */
interface MatchedLine {
  lineItem: LineItem;
  line: CalculatedLine | undefined;
}

/**
 * A scope item is written whole, so a teammate's measurement can overwrite `isOptional`. Returns the
 * scope items that lost it: they have a line that was split off as optional, and were never included.
 */
export function restoreAddOns(scopeItems: ScopeItems, lineItems: readonly LineItem[]): ScopeItems {
  const addOns: ScopeItems = {};
  for (const { scopeItemId, optional, baseValues } of lineItems) {
    const id = scopeItemId ?? '';
    const scopeItem = scopeItems[id];
    if (!scopeItem || scopeItem.isOptional || scopeItem.wasOptional) continue;
    if (optional && baseValues?.optional) addOns[id] = { ...scopeItem, isOptional: true };
  }
  return addOns;
}

/**
 * A summed line follows one of its scope items. Finds the line that took the share of `absentLine`
 * along when a teammate removed that scope item or made it optional.
 */
export function findFormerSum(
  absentLine: CalculatedLine,
  candidates: MatchedLine[],
): MatchedLine | undefined {
  return candidates.find(({ lineItem, line }) =>
    line
      ? line.kind === 'material' &&
        line.description === absentLine.description &&
        line.isOptional !== absentLine.isOptional &&
        isQuantityStale(lineItem, line)
      : !lineItem.edited && lineItem.description === absentLine.description,
  );
}

/** Returns `lineItem` at its own price, with the quantity and section of `line`. */
export function assignToLine(lineItem: LineItem, line: CalculatedLine): LineItem {
  const { scopeItemId, section, isOptional: optional } = line;
  const assignedLine = {
    ...lineItem,
    ...requantifyLine(lineItem, line),
    scopeItemId,
    section,
    optional,
  };
  return { ...assignedLine, baseValues: pickLineValues(assignedLine) };
}
