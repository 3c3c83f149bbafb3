import type { LineItemFields } from './lineItem';

/** Which lines are taxable. `custom` leaves the choice to each line. */
export const TAX_SCOPES = ['all', 'materials', 'custom'] as const;

export type TaxScope = (typeof TAX_SCOPES)[number];

export const TAX_SCOPE_LABELS: Record<TaxScope, string> = {
  all: 'All items',
  materials: 'Materials only',
  custom: 'Per item',
};

type TaxedLine = Pick<LineItemFields, 'kind' | 'taxable'>;

export function isTaxableInScope(line: TaxedLine, taxScope: TaxScope): boolean {
  if (taxScope === 'custom') return line.taxable;
  return taxScope === 'all' || line.kind === 'material';
}

export function getTaxScope(lines: readonly TaxedLine[]): TaxScope {
  const matchingScope = TAX_SCOPES.find((taxScope) =>
    lines.every((line) => line.taxable === isTaxableInScope(line, taxScope)),
  );
  return matchingScope ?? 'custom';
}
