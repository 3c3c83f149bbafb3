import { uniqBy } from 'es-toolkit';

import type { Trade } from '../core';
import type { LineKind } from '../estimates';
import { ASSEMBLIES } from './assemblies';
import type { LineRule } from './assembly';
import type { TakeoffLine } from './types';

export type AssemblyLine = Pick<TakeoffLine, 'description' | 'trade' | 'kind' | 'unit'>;

function listVariants(rules: LineRule[], trade: Trade, kind: LineKind): AssemblyLine[] {
  return rules.flatMap(({ description, variants = [description], unit }) =>
    variants.map((variant) => ({ description: variant, trade, kind, unit })),
  );
}

/** Lists every distinct line that the assemblies of `trades` can produce. */
export function listAssemblyLines(trades: readonly Trade[]): AssemblyLine[] {
  const lines = ASSEMBLIES.filter(({ trade }) => trades.includes(trade)).flatMap(
    ({ trade, tasks, materials }) => [
      ...listVariants(tasks, trade, 'task'),
      ...listVariants(materials, trade, 'material'),
    ],
  );
  return uniqBy(lines, (line) => Object.values(line).join('\n'));
}
