import {
  LINE_DESCRIPTOR_FIELDS,
  type EstimateContent,
  type GeneratedWork,
  type LineItemFields,
  type StoredScopeItem,
} from '@gablebid/domain';
import { difference, pick } from 'es-toolkit';

import { omitReplacedLines } from './omitReplacedLines';

function listCustomLines(lines: readonly LineItemFields[] = []): LineItemFields[] {
  return lines.filter(({ aiGenerated, scopeItemId }) => aiGenerated && !scopeItemId);
}

/** The generated work that members deleted from `previous`, or from a version carried over into it. */
export function listDeletedWork(previous: EstimateContent | null): GeneratedWork {
  const { scopeItems = [], customLines = [] } = previous?.estimate.generatedWork ?? {};
  return {
    scopeItems: scopeItems.filter(({ id }) => !previous?.estimate.scopeItems[id]),
    customLines: omitReplacedLines(customLines, listCustomLines(previous?.lineItems)),
  };
}

/** Removes each of `customLines` that a member deleted from `carried`. */
export function omitDeletedLines(
  customLines: LineItemFields[],
  carried: EstimateContent | null,
): LineItemFields[] {
  // Remaining lines pair first, so that a deleted line cannot remove a similar one that was kept.
  const unpairedLines = omitReplacedLines(customLines, listCustomLines(carried?.lineItems));
  const newLines = omitReplacedLines(unpairedLines, listDeletedWork(carried).customLines);
  return difference(customLines, difference(unpairedLines, newLines));
}

/** Includes `deletedWork`, so that a deletion lasts through any number of regenerations. */
export function buildGeneratedWork(
  scopeItems: readonly StoredScopeItem[],
  lines: readonly LineItemFields[],
  deletedWork: GeneratedWork,
): GeneratedWork {
  return {
    scopeItems: scopeItems
      .filter(({ generatedInputs }) => generatedInputs)
      .concat(deletedWork.scopeItems)
      .map((scopeItem) => pick(scopeItem, ['id', 'assemblyId', 'section', 'product', 'inputs'])),
    customLines: [...listCustomLines(lines), ...deletedWork.customLines].map((line) =>
      pick(line, LINE_DESCRIPTOR_FIELDS),
    ),
  };
}
