import { maxBy, partition, sum, sumBy } from 'es-toolkit';

import { LIMITS } from '../core';
import { formatNumber } from '../numbers';
import { findAssembly } from './assemblies';
import type { InputProblem } from './assembly';
import { OVERRIDE_DEFINITIONS, validateScopeItem } from './inputs/validateScopeItem';
import { buildLine, SHARED_SECTION, type CalculatedLine } from './lines/buildLine';
import { expandScopeItem, type LineDemand } from './lines/expandScopeItem';
import { groupDemands } from './lines/groupDemands';
import type { MissingInput, ScopeItem, Takeoff } from './types';

export interface CalculatedTakeoff extends Takeoff {
  lines: CalculatedLine[];
}

/** A scope item has either demands or problems, so that an estimate never shows part of a job. */
interface Expansion {
  scopeItem: ScopeItem;
  demands: LineDemand[];
  problems: InputProblem[];
}

function expandOrReject(rawScopeItem: ScopeItem): Expansion {
  const assembly = findAssembly(rawScopeItem.assemblyId);
  if (!assembly) {
    return { scopeItem: rawScopeItem, demands: [], problems: [{ inputName: 'assemblyId' }] };
  }
  const { scopeItem, problems } = validateScopeItem(assembly, rawScopeItem);
  if (problems.length > 0) return { scopeItem, demands: [], problems };
  const expansion = { scopeItem, demands: expandScopeItem(assembly, scopeItem), problems };
  return rejectOversized(expansion, (demand) => exceedsQtyLimit([demand]));
}

function exceedsQtyLimit(demands: LineDemand[]): boolean {
  return sumBy(demands, ({ amount }) => amount.value) > LIMITS.maxQty;
}

/** Replaces the demands with a question about the largest input of an oversized one. */
function rejectOversized(
  expansion: Expansion,
  isOversized: (demand: LineDemand) => boolean,
): Expansion {
  const { scopeItem, demands } = expansion;
  const demand = demands.find(isOversized);
  if (!demand) return expansion;
  const inputName = maxBy(
    demand.inputNames,
    (name) => sum([scopeItem.inputs[name]].flat().map(Number)) || 0,
  );
  const reason = `${demand.description} would come to more than ${formatNumber(LIMITS.maxQty)} ${demand.unit}.`;
  return { scopeItem, demands: [], problems: [{ inputName: inputName ?? 'coverage', reason }] };
}

function listQuestions({ scopeItem: { id, assemblyId }, problems }: Expansion): MissingInput[] {
  return problems.map((problem) => {
    const definitions = [...(findAssembly(assemblyId)?.inputs ?? []), ...OVERRIDE_DEFINITIONS];
    const question =
      definitions.find(({ name }) => name === problem.inputName)?.question ??
      'What kind of work is this?';
    return { ...problem, scopeItemId: id ?? null, assemblyId, question };
  });
}

/** Expands scope items into task and material lines. Unusable inputs become questions instead. */
export function calculateTakeoff(scopeItems: readonly ScopeItem[]): CalculatedTakeoff {
  const candidates = scopeItems.map(expandOrReject);
  const candidateGroups = groupDemands(candidates.map(({ demands }) => demands));
  const oversizedDemands = new Set([...candidateGroups.values()].filter(exceedsQtyLimit).flat());
  const expansions = candidates.map((expansion) =>
    rejectOversized(expansion, (demand) => oversizedDemands.has(demand)),
  );
  const groups =
    oversizedDemands.size > 0
      ? groupDemands(expansions.map(({ demands }) => demands))
      : candidateGroups;

  const lines = [...groups].flatMap(([groupKey, demands]) => buildLine(groupKey, demands) ?? []);
  return {
    lines: partition(lines, ({ section }) => section !== SHARED_SECTION).flat(),
    missingInputs: expansions.flatMap(listQuestions),
  };
}
