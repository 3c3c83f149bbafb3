import { isScopeItemInSection } from './sections';

test.each([
  [{ section: 'Den' }, 'Den', true],
  [{ section: 'Den' }, 'Whole job', false],
  [{ section: 'Den', isOptional: true }, 'Den', false],
  [{ section: null }, 'Interior painting', true],
  [{ section: null }, '', false],
])('a scope item with %j is in the included section %p: %p', (fields, name, expected) => {
  const scopeItem = { assemblyId: 'interior_painting', inputs: {}, ...fields };

  expect(isScopeItemInSection(scopeItem, { name, isOptional: false })).toBe(expected);
});
