import { parseUnit } from '../units';
import type { MatchablePriceItem } from './types';

/** The one to three words after "per" or a slash. */
const RATE_PATTERN = /(\bper |\/ ?)([^\s()]+(?: [^\s()]+){0,2})/gi;
const SLASH_RATE_UNITS = ['lf', 'sqft', 'sqyd', 'square', 'cuyd', 'gallon', 'ton'];
const PACKAGE_SUFFIX_PATTERN = /\b(bundle|roll|sheet|bag|pallet|pail|bucket|tube)\)?$/i;

function findUnitInName(name: string): string | undefined {
  for (const rate of name.match(RATE_PATTERN) ?? []) {
    const words = rate.replace(/^(per|\/) ?/i, '').split(' ');
    const unit = [3, 2, 1]
      .map((wordCount) => parseUnit(words.slice(0, wordCount).join(' ').replace(/,$/, '')))
      .find(({ category }) => category !== 'unknown');
    // A slash also joins alternatives ("Kitchen/Bath") and initials ("W/H").
    if (unit && (!rate.startsWith('/') || SLASH_RATE_UNITS.includes(unit.name))) return unit.name;
  }
  return PACKAGE_SUFFIX_PATTERN.exec(name)?.[1];
}

/**
 * The unit that an item's price is for. A book without a unit column imports as "each" and states
 * the real unit in the name: "Drip edge (per LF)".
 */
export function resolveItemUnit(item: Pick<MatchablePriceItem, 'name' | 'unit'>): string {
  const { name: unit } = parseUnit(item.unit.trim() || 'each');
  return unit === 'each' ? parseUnit(findUnitInName(item.name) ?? unit).name : unit;
}
