import type { OrganizationChild, Trade } from '../core';
import type { LineKind } from '../estimates';
import { calculateLineTotal } from '../money';

export interface PriceItemFields {
  name: string;
  trade: Trade;
  unit: string;
  unitCostCents: number;
  markupPct: number;
  kind: LineKind | null;
  sku: string | null;
  /** Line descriptions that a member confirmed as meaning this item. */
  aliases: string[];
}

export interface PriceItem extends OrganizationChild, PriceItemFields {}

export type UnitPricing = Pick<PriceItemFields, 'unitCostCents' | 'markupPct'>;

/** What the customer pays for one unit, in cents. */
export function calculateSellingPrice({ unitCostCents, markupPct }: UnitPricing): number {
  return calculateLineTotal({ qty: 1, unitPriceCents: unitCostCents, markupPct });
}
