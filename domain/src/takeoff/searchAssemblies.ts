import { union } from 'es-toolkit';

import { TRADE_LABELS, TRADES, type Trade } from '../core';
import { ASSEMBLIES } from './assemblies';
import type { Assembly } from './assembly';

function buildSearchText({ label, description, trade, tasks, materials }: Assembly): string {
  const lineDescriptions = [...tasks, ...materials].map((rule) => rule.description);
  return [label, description, TRADE_LABELS[trade], ...lineDescriptions].join(' ').toLowerCase();
}

/** Groups the matching assemblies by trade, with `preferredTrades` first. */
export function searchAssemblies(
  searchText: string,
  preferredTrades: readonly Trade[],
): { trade: Trade; assemblies: Assembly[] }[] {
  const terms = searchText
    .toLowerCase()
    .split(/\s+/)
    .map((term) => term.replace(/(..)s$/, '$1'));
  const matches = ASSEMBLIES.filter((assembly) =>
    terms.every((term) => buildSearchText(assembly).includes(term)),
  );
  return union(preferredTrades, TRADES)
    .map((trade) => ({ trade, assemblies: matches.filter((assembly) => assembly.trade === trade) }))
    .filter(({ assemblies }) => assemblies.length > 0);
}
