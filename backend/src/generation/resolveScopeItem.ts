import {
  LIMITS,
  WASTE_OVERRIDE,
  type Assembly,
  type InputDefinition,
  type InputSource,
  type InputValue,
  type ScopeItem,
} from '@gablebid/domain';
import { intersection, partition, uniqBy } from 'es-toolkit';

import { resolveQuantity } from './resolveQuantity';
import type { ScopeItemAnswer } from './scopeAnswer';
import type { Evidence } from './verifyCitation';
import { fitText, normalizeText } from '../analysis/modelText';

const BOOLEANS_BY_SPELLING = new Map(
  Object.entries({ true: true, yes: true, false: false, no: false }),
);

export function isOptionInput({ dimension }: InputDefinition): boolean {
  return dimension === 'boolean' || dimension === 'choice' || dimension === 'text';
}

function resolveOption(
  { name, dimension, choices }: InputDefinition,
  { options }: ScopeItemAnswer,
): InputValue | null {
  const texts = options.flatMap((option) => (option.name === name ? option.value : []));
  const [text = '', conflictingText] = uniqBy(texts, normalizeText);
  if (conflictingText) return null;
  if (dimension === 'text') return fitText(text, LIMITS.maxNameLength) || null;
  const spelling = normalizeText(text);
  if (dimension === 'boolean') return BOOLEANS_BY_SPELLING.get(spelling) ?? null;
  return choices?.find(({ value }) => normalizeText(value) === spelling)?.value ?? null;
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
  const waste = resolveQuantity(WASTE_OVERRIDE, answer, evidence);
  const unresolvedNames = [
    ...assembly.inputs.map(({ name }) => name).filter((name) => !(name in inputs)),
    ...(waste ? [] : [WASTE_OVERRIDE.name]),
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
