import type { Calculation, LineRule, TaskRule } from '../assembly';
import { defineFlag, defineInput, NON_ADDITIVE } from '../inputs/inputDefinition';

const LEAD_PAINT_BAN_YEAR = 1978;

/** Disturbing more old paint than this, in sqft, requires lead-safe work. */
export const LEAD_SAFE_AREAS = { interior: 6, exterior: 20 };

export const REMOVAL_INPUT = defineFlag('includesRemoval', 'Remove what is there now', true);

export const YEAR_BUILT_INPUT = defineInput('yearBuilt', 'Year built', 'year', {
  ...NON_ADDITIVE,
  question: 'What year was the home built?',
  range: [1600, 2100],
});

export function defineJobCharge(key: string, description: string): TaskRule<never> {
  const demand = { value: 1, text: 'Once per estimate' };
  return { key, description, unit: 'job', demand: () => demand, isOncePerEstimate: true };
}

export const DISPOSAL = defineJobCharge('disposal', 'Debris disposal');

/** Returns the removal task and the disposal that it causes. */
export function defineRemoval<Name extends string>(
  description: string,
  unit: string,
  demand: LineRule<Name>['demand'],
): TaskRule<Name | 'includesRemoval'>[] {
  return [
    { key: 'removal', description, unit, demand, when: 'includesRemoval' },
    { ...DISPOSAL, when: 'includesRemoval' },
  ];
}

export function defineLeadSafeWork<Name extends string = never>(
  disturbsPaint: Calculation<Name, boolean>,
): TaskRule<Name | 'yearBuilt'> {
  return {
    ...defineJobCharge('leadSafe', 'Lead-safe work practices'),
    when: (inputs) =>
      inputs.has('yearBuilt') &&
      inputs.getNumber('yearBuilt') < LEAD_PAINT_BAN_YEAR &&
      disturbsPaint(inputs),
    demand: () => ({ value: 1, text: `Once for a home built before ${LEAD_PAINT_BAN_YEAR}` }),
  };
}

/** Lead-safe work for tearing out the painted surface that `areaName` measures. */
export function defineLeadSafeRemoval<Name extends string>(
  areaName: Name,
  location: keyof typeof LEAD_SAFE_AREAS,
): TaskRule<Name | 'includesRemoval' | 'yearBuilt'> {
  return defineLeadSafeWork<Name | 'includesRemoval'>(
    (inputs) =>
      inputs.getFlag('includesRemoval') && inputs.getNumber(areaName) > LEAD_SAFE_AREAS[location],
  );
}
