import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { LIMITS } from '../core';
import { ASSEMBLIES } from './assemblies';
import { calculateTakeoff } from './calculateTakeoff';

const PARAMETERS = { seed: 27, numRuns: 300 };

function generateValidValue({ dimension, choices, range: [min, max] = [1, 900] }) {
  if (choices) return fc.constantFrom(...choices.map(({ value }) => value));
  if (dimension === 'boolean') return fc.boolean();
  if (dimension === 'text') return fc.string({ minLength: 1, maxLength: 120, size: 'max' });
  if (dimension === 'count') return fc.integer({ min: 1, max: 6 });
  return dimension === 'year'
    ? fc.integer({ min, max })
    : fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

function generateScopeItem(generateValue) {
  return fc.constantFrom(...ASSEMBLIES).chain(({ id, inputs }) =>
    fc.record({
      assemblyId: fc.constant(id),
      section: fc.constantFrom('Den', 'Hall', null),
      inputs: fc.record(
        Object.fromEntries(inputs.map((input) => [input.name, generateValue(input)])),
        {
          requiredKeys: inputs.filter(({ isRequired }) => isRequired).map(({ name }) => name),
        },
      ),
    }),
  );
}

const validScopeItem = generateScopeItem(generateValidValue);
const arbitraryScopeItem = generateScopeItem((input) =>
  fc.oneof(
    { arbitrary: generateValidValue(input), weight: 8 },
    fc.double(),
    fc.string(),
    fc.array(fc.double()),
  ),
);

test('any inputs give either storable lines or a question', () => {
  fc.assert(
    fc.property(arbitraryScopeItem, (scopeItem) => {
      const { lines, missingInputs } = calculateTakeoff([scopeItem]);

      expect(lines.length > 0).toBe(missingInputs.length === 0);
      for (const { qty, formula, description } of lines) {
        expect(qty).toBeGreaterThan(0);
        expect(qty).toBeLessThanOrEqual(LIMITS.maxQty);
        expect(description.length).toBeLessThanOrEqual(LIMITS.maxDescriptionLength);
        expect(formula).not.toMatch(/NaN|undefined|∞/);
      }
    }),
    { ...PARAMETERS, numRuns: 1000 },
  );
});

test('a material covers its demand with less than one unit to spare', () => {
  fc.assert(
    fc.property(validScopeItem, (scopeItem) => {
      for (const { qty, unroundedQty } of calculateTakeoff([scopeItem]).lines.filter(
        ({ kind }) => kind === 'material',
      )) {
        expect(qty - unroundedQty).toBeGreaterThan(-1e-6);
        expect(qty - unroundedQty).toBeLessThan(1);
      }
    }),
    PARAMETERS,
  );
});

test('summing keeps the demand and never buys more than rounding apart', () => {
  const sumMaterials = (scopeItems, field) =>
    sumBy(calculateTakeoff(scopeItems).lines, (line) =>
      line.kind === 'material' ? line[field] : 0,
    );
  fc.assert(
    fc.property(validScopeItem, (scopeItem) => {
      const rooms = [scopeItem, { ...scopeItem, section: 'Loft' }];

      expect(sumMaterials(rooms, 'unroundedQty')).toBeCloseTo(
        2 * sumMaterials([scopeItem], 'unroundedQty'),
      );
      expect(sumMaterials(rooms, 'qty')).toBeLessThanOrEqual(2 * sumMaterials([scopeItem], 'qty'));
    }),
    PARAMETERS,
  );
});

test('the order of stored scope items changes no line', () => {
  const calculateSorted = (scopeItems) => sortBy(calculateTakeoff(scopeItems).lines, ['groupKey']);
  fc.assert(
    fc.property(fc.array(validScopeItem, { maxLength: 6 }), (scopeItems) => {
      const storedItems = scopeItems.map((scopeItem, index) => ({
        ...scopeItem,
        id: `scope-${index}`,
      }));

      expect(calculateSorted([...storedItems].reverse())).toEqual(calculateSorted(storedItems));
    }),
    { ...PARAMETERS, numRuns: 100 },
  );
});
