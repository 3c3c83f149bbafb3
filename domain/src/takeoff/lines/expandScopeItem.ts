import { compact, uniq } from 'es-toolkit';

import { LIMITS } from '../../core';
import type { Assembly, Calculation, LineRule, MaterialRule, TaskRule } from '../assembly';
import { createInputReader, type InputReader } from '../inputs/inputReader';
import {
  convertToSquares,
  divideTerm,
  formatAmount,
  formatOperand,
  scaleTerm,
  SQFT_PER_SQUARE,
  type Term,
} from '../term';
import type { ScopeItem, TakeoffLine } from '../types';
import { describeProduct } from './describeProduct';

/** What one scope item needs of one task or material, before summing and rounding. */
export interface LineDemand extends Omit<TakeoffLine, 'qty' | 'unroundedQty' | 'formula'> {
  amount: Term;
  steps: string[];
  inputNames: string[];
  isOncePerEstimate: boolean;
  scopeItem: ScopeItem;
}

type RuleResult = Pick<LineDemand, 'kind' | 'description' | 'unit' | 'amount'> &
  Partial<Pick<LineDemand, 'coverage' | 'includedLineKeys' | 'isOncePerEstimate'>>;

export function getSectionName(assembly: Assembly, { section }: ScopeItem): string {
  return section?.trim().slice(0, LIMITS.maxNameLength) || assembly.label;
}

function resolveNumber(value: number | Calculation<string, number>, inputs: InputReader): number {
  return typeof value === 'number' ? value : value(inputs);
}

/** Returns the waste and coverage of `rule`, with those in `overrides` taking precedence. */
export function resolveRates(
  rule: MaterialRule,
  inputs: InputReader,
  overrides: Pick<ScopeItem, 'wastePct' | 'coverage'> = {},
): { wastePct: number; coverage: number } {
  return {
    wastePct: overrides.wastePct ?? resolveNumber(rule.wastePct ?? 0, inputs),
    coverage: (rule.demandUnit && overrides.coverage) ?? resolveNumber(rule.coverage ?? 1, inputs),
  };
}

function readDemand({ demand }: LineRule, inputs: InputReader): Term {
  return typeof demand === 'string' ? inputs.getTerm(demand) : demand(inputs);
}

function addWaste(demand: Term, wastePct: number): Term {
  if (wastePct === 0) return demand;
  return {
    value: demand.value * (1 + wastePct / 100),
    text: `${formatOperand(demand)} + ${formatAmount(wastePct)}% waste`,
    operation: 'product',
  };
}

/** Words a coverage rate without its number: "sqft per roll", "lf each", "per box". */
export function formatCoverageUnit(demandUnit: string, unit: string): string {
  if (demandUnit === 'each') return `per ${unit}`;
  return unit === 'each' ? `${demandUnit} each` : `${demandUnit} per ${unit}`;
}

function describeMaterial(rule: MaterialRule, inputs: InputReader): string {
  const genericName = rule.describe?.(inputs) ?? rule.description;
  const name =
    rule.main && inputs.product
      ? describeProduct(
          inputs.product,
          rule.main.noun ?? genericName.toLowerCase(),
          rule.main.nounPattern,
        )
      : genericName;
  return rule.describeSize ? `${name} (${rule.describeSize(inputs)})` : name;
}

function calculateTask(rule: TaskRule, inputs: InputReader): RuleResult {
  return {
    kind: 'task',
    description: rule.describe?.(inputs) ?? rule.description,
    unit: rule.unit,
    amount: readDemand(rule, inputs),
    includedLineKeys: rule.includes,
    isOncePerEstimate: rule.isOncePerEstimate,
  };
}

function calculateMaterial(
  rule: MaterialRule,
  inputs: InputReader,
  scopeItem: ScopeItem,
): RuleResult {
  const { demandUnit, main } = rule;
  const demand = readDemand(rule, inputs);
  const { wastePct, coverage } = resolveRates(rule, inputs, main && scopeItem);
  const unit =
    main?.packageUnit && coverage !== (rule.coverage ?? 1) ? main.packageUnit : rule.unit;
  const material = { kind: 'material', description: describeMaterial(rule, inputs), unit } as const;
  if (!demandUnit || demandUnit === unit)
    return { ...material, amount: addWaste(demand, wastePct) };

  const amount = rule.isCountedPerSquare
    ? scaleTerm(
        addWaste(convertToSquares(demand), wastePct),
        SQFT_PER_SQUARE / coverage,
        `${unit}s`,
      )
    : divideTerm(addWaste(demand, wastePct), coverage, formatCoverageUnit(demandUnit, unit));
  // Area times depth is not a unit that a price book sells by.
  if (demandUnit === 'sqft at 1 in deep') return { ...material, amount };
  return { ...material, amount, coverage: { qty: coverage, unit: demandUnit } };
}

/** Applies the rules of `assembly` to a validated scope item. */
export function expandScopeItem(assembly: Assembly, scopeItem: ScopeItem): LineDemand[] {
  function applyRule<Rule extends LineRule>(
    rule: Rule,
    calculate: (rule: Rule, inputs: InputReader, scopeItem: ScopeItem) => RuleResult,
  ): LineDemand | null {
    // One reader per line, so that its trace holds only the inputs that this line used.
    const inputs = createInputReader(assembly.inputs, scopeItem);
    const { when = () => true } = rule;
    if (!(typeof when === 'string' ? inputs.getFlag(when) : when(inputs))) return null;
    const result = calculate(rule, inputs, scopeItem);
    if (result.amount.value <= 0) return null;
    const inputNames = [...inputs.trace.inputNames];
    const sources = compact(inputNames.map((name) => scopeItem.inputSources?.[name]));
    return {
      ...result,
      description: result.description.slice(0, LIMITS.maxDescriptionLength),
      includedLineKeys: result.includedLineKeys ?? [],
      isOncePerEstimate: result.isOncePerEstimate ?? false,
      trade: assembly.trade,
      section: getSectionName(assembly, scopeItem),
      scopeItemId: scopeItem.id ?? null,
      lineKey: rule.key,
      sourceCaptureIds: uniq(sources.flatMap(({ captureIds }) => captureIds)),
      isEstimated: inputs.trace.hasAssumption || sources.some(({ isEstimated }) => isEstimated),
      steps: [...inputs.trace.steps],
      inputNames,
      scopeItem,
    };
  }

  return compact([
    ...assembly.tasks.map((rule) => applyRule(rule, calculateTask)),
    ...assembly.materials.map((rule) => applyRule(rule, calculateMaterial)),
  ]).sort((first, second) => Number(first.isOncePerEstimate) - Number(second.isOncePerEstimate));
}
