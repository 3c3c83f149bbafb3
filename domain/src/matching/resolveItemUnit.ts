import { getUnitFactor, parseUnit } from '../units';
import type { MatchablePriceItem } from './types';

/** The one to three words after "per" or a slash. */
const RATE_PATTERN = /(\bper |\/ ?)([^\s()]+(?: [^\s()]+){0,2})/gi;
/** "3 bundles per square" and "5 lb/1,000 sqft" state a coverage and not the unit of the price. */
const COVERAGE_PATTERN = /\d ?(bundle|bdl|bag|lb|oz|gal|pc|piece)s?\.? ?(per |\/)/gi;
const SLASH_RATE_PATTERN = /^(lf|sqyd|square|cuyd|gallon|ton)$|sqft$/;
const PACKAGE_SUFFIX_PATTERN = /\b(bundle|roll|sheet|bag|pallet|pail|bucket|tube)\)?$/i;

function findRateUnit(name: string): string | undefined {
  if (name.search(RATE_PATTERN) < 0) return undefined;
  for (const rate of name.replace(COVERAGE_PATTERN, '').match(RATE_PATTERN) ?? []) {
    const words = rate.replace(/^(per|\/) ?/i, '').split(' ');
    const unit = [3, 2, 1]
      .map((wordCount) => parseUnit(words.slice(0, wordCount).join(' ').replace(/,$/, '')))
      .find(({ category }) => category !== 'unknown');
    // A slash also joins alternatives ("Kitchen/Bath") and initials ("W/H").
    if (unit && (!rate.startsWith('/') || SLASH_RATE_PATTERN.test(unit.name))) return unit.name;
  }
  return undefined;
}

/**
 * The unit that an item's price is for. A book without a unit column imports as "each" and states
 * the real unit in the name: "Drip edge (per LF)". A name also refines a unit of the same
 * dimension: "Aeration per 1,000 sqft" with the unit "sqft".
 */
export function resolveItemUnit(item: Pick<MatchablePriceItem, 'name' | 'unit'>): string {
  const { name: unit } = parseUnit(item.unit.trim() || 'each');
  const rateUnit = findRateUnit(item.name);
  if (unit === 'each') {
    return rateUnit ?? parseUnit(PACKAGE_SUFFIX_PATTERN.exec(item.name)?.[1] ?? unit).name;
  }
  return rateUnit && (getUnitFactor(rateUnit, unit) ?? 0) > 1 ? rateUnit : unit;
}
