import { buildLineItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { difference, isEqual, pickBy } from 'es-toolkit';

import { recalculateLines } from './recalculateLines';
import { reconcileLines } from './reconcileLines';

const EMPTY_DRAFT = { scopeItems: {}, lineItems: [] };
const TYPED_QTY = { edited: true, formula: null, unroundedQty: null };

const buildScope = (id, assemblyId, inputs) => ({ [id]: { id, section: id, assemblyId, inputs } });
const buildRoof = (roofArea) => buildScope('roof', 'roof_replacement', { roofArea });
const buildRoom = (id) => buildScope(id, 'interior_painting', { wallArea: 400 });

/** Applies each member's change of `draft` as the outbox would: creates, deletes and field patches. */
function applyConcurrently(draft, ...changesByMember) {
  const results = changesByMember.map((scopeChanges) =>
    recalculateLines({ ...draft, scopeChanges }, []),
  );
  const linesById = new Map(draft.lineItems.map((line) => [line.id, { ...line }]));
  for (const { createdLines, updates, deletedLines } of results) {
    for (const line of createdLines.map(buildLineItem)) linesById.set(line.id, line);
    for (const { id } of deletedLines) linesById.delete(id);
    for (const { lineItem, nextLine } of updates) {
      const patch = pickBy(nextLine, (value, field) => !isEqual(value, lineItem[field]));
      Object.assign(linesById.get(lineItem.id), patch);
    }
  }
  return {
    scopeItems: Object.assign({}, draft.scopeItems, ...changesByMember),
    lineItems: [...linesById.values()],
  };
}

function listReconciledLines({ scopeItems, lineItems }, lineKeyPattern) {
  const { updates, deletedLines } = reconcileLines(scopeItems, lineItems);
  return difference(lineItems, deletedLines)
    .map((line) => ({ ...line, ...updates.find(({ lineItem }) => lineItem === line)?.changes }))
    .filter(({ lineKey }) => lineKeyPattern.test(lineKey));
}

test('changes nothing after sequential edits', () => {
  const { scopeItems, lineItems } = [buildRoom('Hall'), buildRoom('Den'), buildRoof(2400)].reduce(
    (draft, scopeChanges) => applyConcurrently(draft, scopeChanges),
    EMPTY_DRAFT,
  );

  expect(reconcileLines(scopeItems, lineItems)).toEqual({ updates: [], deletedLines: [] });
});

test('keeps one set of lines, for the last of two answers', () => {
  const draft = applyConcurrently(EMPTY_DRAFT, buildRoof(2400), buildRoof(3000));

  expect(listReconciledLines(draft, /shingles|permit/)).toMatchObject([{ qty: 99 }, { qty: 1 }]);
});

test('keeps the duplicate that a member edited', () => {
  const draft = applyConcurrently(EMPTY_DRAFT, buildRoof(2400), buildRoof(2400));
  const duplicate = draft.lineItems.findLast(({ lineKey }) => lineKey === 'shingles');
  Object.assign(duplicate, TYPED_QTY, { qty: 85 });

  expect(listReconciledLines(draft, /shingles/)).toMatchObject([{ qty: 85 }]);
});

test('corrects a quantity that only the overwritten edit changed', () => {
  const base = applyConcurrently(EMPTY_DRAFT, buildRoof(2400));
  const draft = applyConcurrently(base, buildRoof(4000), buildRoof(2500));

  expect(listReconciledLines(draft, /dumpster/)).toMatchObject([{ qty: 1 }]);
});

test('deletes a line that only the overwritten edit needed', () => {
  const changes = ['deep', 'move-out'].map((cleaningLevel) =>
    buildScope('house', 'house_cleaning', { floorArea: 900, cleaningLevel }),
  );

  expect(listReconciledLines(applyConcurrently(EMPTY_DRAFT, ...changes), /./)).toMatchObject([
    { description: 'Move-out cleaning' },
  ]);
});

test('charges disposal once for work that two members added', () => {
  const changes = ['Den', 'Hall'].map((id) => buildScope(id, 'plank_flooring', { floorArea: 200 }));

  expect(listReconciledLines(applyConcurrently(EMPTY_DRAFT, ...changes), /disposal/)).toMatchObject(
    [{ qty: 1, section: 'Whole job' }],
  );
});

test.each([
  ['an empty estimate', {}, 5],
  ['an estimate with paint', buildRoom('Loft'), 7],
])('sums the paint of rooms that two members added to %s', (_name, baseScope, qty) => {
  const base = applyConcurrently(EMPTY_DRAFT, baseScope);
  const draft = applyConcurrently(base, buildRoom('Den'), buildRoom('Hall'));

  expect(listReconciledLines(draft, /wallPaint/)).toMatchObject([{ qty, scopeItemId: 'Den' }]);
});

test('adds another member’s room to a typed quantity of paint', () => {
  const draft = applyConcurrently(EMPTY_DRAFT, buildRoom('Den'), buildRoom('Hall'));
  Object.assign(draft.lineItems.at(-1), TYPED_QTY, { qty: 4 });

  expect(listReconciledLines(draft, /wallPaint/)).toMatchObject([{ qty: 7, edited: true }]);
});
