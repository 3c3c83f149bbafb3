import type { OrganizationChild, Trade } from '../core';
import type { LineKind } from '../estimates';

export interface PriceItem extends OrganizationChild {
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
