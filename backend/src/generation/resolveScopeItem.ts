import {
  getUnitFactor,
  LIMITS,
  type Assembly,
  type InputDefinition,
  type InputDimension,
  type InputSource,
  type InputValue,
  type ScopeItem,
} from '@gablebid/domain';
import { intersection, isEqual, partition, round, sum, uniqWith } from 'es-toolkit';

import { evaluateTerms } from './evaluateTerms';
import type { ScopeItemAnswer } from './scopeAnswer';
import type { Evidence } from './verifyCitation';
import { fitText, normalizeText } from '../analysis/modelText';

/** Every other numeric dimension is a plain number. */
const UNITS_BY_DIMENSION: Partial<Record<InputDimension, string>> = {
  area: 'sqft',
  length: 'lf',
  inches: 'in',
};

export function isOptionInput({ dimension }: InputDefinition): boolean {
  return dimension === 'boolean' || dimension === 'choice' || dimension === 'text';
}

function resolveOption(
  { name, dimension, choices }: InputDefinition,
  { options }: ScopeItemAnswer,
): InputValue | null {
  const text = options.find((option) => option.name === name)?.value ?? '';
  if (dimension === 'text') return fitText(text, LIMITS.maxNameLength) || null;
  const spelling = normalizeText(text);
  if (dimension === 'boolean') {
    return ['true', 'false'].includes(spelling) ? spelling === 'true' : null;
  }
  return choices?.find(({ value }) => normalizeText(value) === spelling)?.value ?? null;
}

function resolveQuantity(
  { name, dimension, isList }: Pick<InputDefinition, 'name' | 'dimension' | 'isList'>,
  { quantities }: ScopeItemAnswer,
  evidence: Evidence,
): { value: number | number[]; source: InputSource } | null {
  // A model may give each room's share under the same name, or repeat an entry.
  const entries = uniqWith(
    quantities.filter((quantity) => quantity.name === name),
    isEqual,
  );
  const evaluated = evaluateTerms(
    entries.flatMap(({ terms }) => terms),
    evidence,
  );
  const factor =
    evaluated && getUnitFactor(evaluated.unit, UNITS_BY_DIMENSION[dimension] ?? 'count');
  if (!factor) return null;

  const { values, captureIds, isEstimated } = evaluated;
  const convertValue = (value: number): number => round(value * factor, LIMITS.qtyDecimalCount);
  return {
    value: isList ? values.map(convertValue) : convertValue(sum(values)),
    source: { captureIds, isEstimated },
  };
}

function listAnsweredNames({ quantities, options }: ScopeItemAnswer): string[] {
  return [
    ...quantities.filter(({ terms }) => terms.length > 0),
    ...options.filter(({ value }) => value.trim()),
  ].map(({ name }) => name);
}

/** Keeps only the inputs that the evidence supports. The takeoff asks for the others in `answer`. */
export function resolveScopeItem(
  assembly: Assembly,
  answer: ScopeItemAnswer,
  evidence: Evidence,
): ScopeItem {
  const inputs: Record<string, InputValue> = {};
  const inputSources: Record<string, InputSource> = {};
  const [optionDefinitions, quantityDefinitions] = partition(assembly.inputs, isOptionInput);
  for (const definition of optionDefinitions) {
    const value = resolveOption(definition, answer);
    if (value !== null) inputs[definition.name] = value;
  }
  for (const definition of quantityDefinitions) {
    const quantity = resolveQuantity(definition, answer, evidence);
    if (!quantity) continue;
    inputs[definition.name] = quantity.value;
    inputSources[definition.name] = quantity.source;
  }
  const waste = resolveQuantity({ name: 'wastePct', dimension: 'percent' }, answer, evidence);
  const unresolvedNames = [
    ...assembly.inputs.map(({ name }) => name).filter((name) => !(name in inputs)),
    ...(waste ? [] : ['wastePct']),
  ];
  return {
    assemblyId: assembly.id,
    section: fitText(answer.section, LIMITS.maxNameLength) || null,
    product: fitText(answer.product, LIMITS.maxNameLength) || null,
    isOptional: answer.isOptional,
    wastePct: waste && Number(waste.value),
    inputs,
    inputSources,
    unverifiedInputNames: intersection(unresolvedNames, listAnsweredNames(answer)),
  };
}
