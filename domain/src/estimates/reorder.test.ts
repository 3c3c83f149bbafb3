import { buildLineItem } from '@gablebid/dev/testing/builders/coreBuilders';

import { getSortAfter, moveLineItem, moveSection } from './reorder';
import { groupIntoSections, sortLineItems } from './sections';

/** The first letter of each id is the line's section. */
function buildLines(sortById) {
  return sortLineItems(
    Object.entries(sortById).map(([id, sort]) => buildLineItem({ id, sort, section: id[0] })),
  );
}

function listIdsAfter(lineItems, move) {
  const changes = move(groupIntoSections(lineItems));
  const movedLineItems = lineItems.map((lineItem) => ({
    ...lineItem,
    sort: changes.find((change) => change.lineItem === lineItem)?.sort ?? lineItem.sort,
  }));
  return groupIntoSections(sortLineItems(movedLineItems)).flatMap((section) =>
    section.lineItems.map(({ id }) => id),
  );
}

test('moving a line changes two lines only', () => {
  const sections = groupIntoSections(buildLines({ a1: 0, a2: 1, a3: 2, a4: 3 }));

  expect(moveLineItem(sections, 'a3', -1)).toMatchObject([
    { lineItem: { id: 'a3' }, sort: 1 },
    { lineItem: { id: 'a2' }, sort: 2 },
  ]);
});

test('moves a line past one with the same sort', () => {
  const lineItems = buildLines({ a1: 0, a2: 0, a3: 1 });

  expect(listIdsAfter(lineItems, (sections) => moveLineItem(sections, 'a1', 1))).toEqual([
    'a2',
    'a1',
    'a3',
  ]);
});

test('does not move a line out of its section', () => {
  expect(moveLineItem(groupIntoSections(buildLines({ a1: 0, b1: 1 })), 'b1', -1)).toEqual([]);
});

test('moves a section whose lines are interleaved with another', () => {
  const lineItems = buildLines({ a1: 0, b1: 1, a2: 2, b2: 3 });

  const ids = listIdsAfter(lineItems, (sections) =>
    moveSection(sections, { name: 'b', isOptional: false }, -1),
  );

  expect(ids).toEqual(['b1', 'b2', 'a1', 'a2']);
});

test('finds a sort between a line and its successor', () => {
  const lineItems = buildLines({ a1: 0, a2: 1 });

  expect(lineItems.map((lineItem) => getSortAfter(lineItems, lineItem))).toEqual([0.5, 2]);
});
