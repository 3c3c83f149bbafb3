import type { LineItem } from './lineItem';
import { getNextSort, type LineSection, type SectionKey } from './sections';

/** -1 moves towards the top of the estimate and 1 towards its end. */
export type MoveOffset = -1 | 1;

export interface SortChange {
  lineItem: LineItem;
  sort: number;
}

/** Returns null when `index`, or the index that it would move to, is out of bounds. */
function moveElement<Element>(
  elements: readonly Element[],
  index: number,
  offset: MoveOffset,
): Element[] | null {
  if (!(index in elements && index + offset in elements)) return null;
  const movedElements = [...elements];
  movedElements.splice(index + offset, 0, ...movedElements.splice(index, 1));
  return movedElements;
}

/** Redistributes the lines' own `sort` values, so that only the lines that moved are written. */
function reassignSorts(orderedLineItems: readonly LineItem[]): SortChange[] {
  const sorts = orderedLineItems.map(({ sort }) => sort).sort((left, right) => left - right);
  let previousSort = -Infinity;
  return orderedLineItems.flatMap((lineItem, index) => {
    const availableSort = sorts[index] ?? previousSort;
    const sort = availableSort > previousSort ? availableSort : previousSort + 1;
    previousSort = sort;
    return sort === lineItem.sort ? [] : [{ lineItem, sort }];
  });
}

/** Moves a line by one position within its section. */
export function moveLineItem(
  sections: readonly LineSection[],
  lineItemId: string,
  offset: MoveOffset,
): SortChange[] {
  return sections.flatMap(({ lineItems }) => {
    const index = lineItems.findIndex(({ id }) => id === lineItemId);
    return reassignSorts(moveElement(lineItems, index, offset) ?? []);
  });
}

/** Moves a section by one position among the included sections, or among the optional ones. */
export function moveSection(
  sections: readonly LineSection[],
  section: SectionKey,
  offset: MoveOffset,
): SortChange[] {
  const siblings = sections.filter(({ isOptional }) => isOptional === section.isOptional);
  const movedSections =
    moveElement(
      siblings,
      siblings.findIndex(({ name }) => name === section.name),
      offset,
    ) ?? [];
  return reassignSorts(movedSections.flatMap(({ lineItems }) => lineItems));
}

/** A `sort` between `lineItem` and its successor, so that an insertion rewrites no other line. */
export function getSortAfter(sortedLineItems: readonly LineItem[], lineItem: LineItem): number {
  const successor = sortedLineItems.find(({ sort }) => sort > lineItem.sort);
  return successor ? (lineItem.sort + successor.sort) / 2 : getNextSort(sortedLineItems);
}
