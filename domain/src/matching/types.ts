import type { PriceItem } from '../priceBook';
import type { TakeoffLine } from '../takeoff';

export type MatchablePriceItem = Pick<PriceItem, 'id' | 'name' | 'trade' | 'unit'> &
  Partial<Pick<PriceItem, 'unitCostCents' | 'markupPct' | 'kind' | 'sku' | 'aliases'>>;

export type MatchableLine = Pick<
  TakeoffLine,
  'description' | 'trade' | 'kind' | 'unit' | 'coverage'
>;

export interface PriceMatch {
  priceItemId: string | null;
  suggestedPriceItemIds: string[];
}

export interface PriceMatcher {
  matchLine(line: MatchableLine): PriceMatch;
}
