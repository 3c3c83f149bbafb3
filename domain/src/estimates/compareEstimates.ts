import { difference, groupBy } from 'es-toolkit';

import { tryCalculateEstimateTotals } from '../money';
import {
  ADJUSTMENT_FIELDS,
  type AdjustmentField,
  type Estimate,
  type EstimateContent,
} from './estimate';
import {
  LINE_VALUE_FIELDS,
  listChangedFields,
  type LineItem,
  type LineValueField,
} from './lineItem';

export interface LineChange {
  before: LineItem;
  after: LineItem;
  changedFields: LineValueField[];
}

export interface EstimateComparison {
  added: LineItem[];
  removed: LineItem[];
  changed: LineChange[];
  changedAdjustments: AdjustmentField[];
  /** Null when either total is beyond the safe integer range. */
  totalDifferenceCents: number | null;
}

/** Returns null for a line that the key cannot identify. */
type GetPairingKey = (lineItem: LineItem, estimate: Estimate) => unknown[] | null;

/** From strictest to loosest. Each version has its own line ids, so lines are paired by content. */
const PAIRING_KEYS: GetPairingKey[] = [
  (lineItem) => LINE_VALUE_FIELDS.map((field) => lineItem[field]),
  ({ section, kind, description }) => [section, kind, description.toLowerCase()],
  ({ scopeItemId, lineKey, section }, { scopeItems }) =>
    scopeItemId && lineKey ? [scopeItems[scopeItemId]?.assemblyId, lineKey, section] : null,
  ({ scopeItemId, lineKey }) => (scopeItemId && lineKey ? [scopeItemId, lineKey] : null),
  ({ kind, description }) => [kind, description.toLowerCase()],
];

/** Maps each line of `after` to its counterpart in `before`, if it has one. */
function pairLineItems(before: EstimateContent, after: EstimateContent): Map<LineItem, LineItem> {
  const counterparts = new Map<LineItem, LineItem>();
  const unpairedLineItems = new Set(before.lineItems);
  for (const getKey of PAIRING_KEYS) {
    const candidatesByKey = groupBy([...unpairedLineItems], (lineItem) =>
      JSON.stringify(getKey(lineItem, before.estimate)),
    );
    for (const lineItem of after.lineItems) {
      const key = counterparts.has(lineItem) ? null : getKey(lineItem, after.estimate);
      const counterpart = key && candidatesByKey[JSON.stringify(key)]?.shift();
      if (!counterpart) continue;
      counterparts.set(lineItem, counterpart);
      unpairedLineItems.delete(counterpart);
    }
  }
  return counterparts;
}

export function compareEstimates(
  before: EstimateContent,
  after: EstimateContent,
): EstimateComparison {
  const counterparts = pairLineItems(before, after);
  const [beforeTotals, afterTotals] = [before, after].map(({ estimate, lineItems }) =>
    tryCalculateEstimateTotals({ ...estimate, lineItems }),
  );
  return {
    added: after.lineItems.filter((lineItem) => !counterparts.has(lineItem)),
    removed: difference(before.lineItems, [...counterparts.values()]),
    changed: [...counterparts]
      .map(([afterLine, beforeLine]) => ({
        before: beforeLine,
        after: afterLine,
        changedFields: listChangedFields(beforeLine, afterLine),
      }))
      .filter(({ changedFields }) => changedFields.length > 0),
    changedAdjustments: ADJUSTMENT_FIELDS.filter(
      (field) => before.estimate[field] !== after.estimate[field],
    ),
    totalDifferenceCents:
      beforeTotals && afterTotals ? afterTotals.totalCents - beforeTotals.totalCents : null,
  };
}
