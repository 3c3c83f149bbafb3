import type { Assembly, InputProblem } from '../assembly';
import type { ScopeItem } from '../types';
import { defineInput, NON_ADDITIVE } from './inputDefinition';
import { createInputReader } from './inputReader';
import { validateInput } from './validateInput';

export const WASTE_OVERRIDE = defineInput('wastePct', 'Waste', 'percent', {
  ...NON_ADDITIVE,
  question: 'How much waste should be added?',
  range: [0, 100],
});

export const COVERAGE_OVERRIDE = defineInput('coverage', 'Coverage', 'rate', {
  question: 'How much does one package cover?',
  allowsZero: false,
});

export const OVERRIDE_DEFINITIONS = [WASTE_OVERRIDE, COVERAGE_OVERRIDE];

const UNVERIFIED_REASON = 'The captures were not clear about this.';

/** Returns the scope item with canonical inputs. It can be calculated when `problems` is empty. */
export function validateScopeItem(
  assembly: Assembly,
  rawScopeItem: ScopeItem,
): { scopeItem: ScopeItem; problems: InputProblem[] } {
  const scopeItem: ScopeItem = { ...rawScopeItem, inputs: { ...rawScopeItem.inputs } };
  const reader = createInputReader(assembly.inputs, scopeItem);
  const problems: InputProblem[] = [];

  for (const definition of assembly.inputs) {
    const { name, isRequired, alternativeName = name } = definition;
    const value = scopeItem.inputs[name] ?? null;
    if (value !== null) {
      const result = validateInput(value, definition);
      if ('error' in result) problems.push({ inputName: name, reason: result.error });
      else scopeItem.inputs[name] = result.value;
    } else if (isRequired && !reader.has(name) && !reader.has(alternativeName)) {
      problems.push({ inputName: name });
    }
  }
  for (const definition of OVERRIDE_DEFINITIONS) {
    const value = scopeItem[definition.name] ?? null;
    const result = value === null ? null : validateInput(value, definition);
    if (result && 'error' in result) {
      problems.push({ inputName: definition.name, reason: result.error });
    }
  }
  for (const inputName of scopeItem.unverifiedInputNames ?? []) {
    if (!problems.some((problem) => problem.inputName === inputName)) {
      problems.push({ inputName, reason: UNVERIFIED_REASON });
    }
  }

  const conflict = problems.length === 0 ? assembly.findProblem?.(reader) : null;
  return { scopeItem, problems: conflict ? [conflict] : problems };
}
