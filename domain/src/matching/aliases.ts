import { LIMITS, TRADE_LABELS } from '../core';
import type { MatchableLine, MatchablePriceItem } from './types';

type AliasedItem = Pick<MatchablePriceItem, 'trade' | 'aliases'>;
type AliasedLine = Pick<MatchableLine, 'description' | 'trade'>;

function normalizeAlias(alias: string): string {
  return alias.trim().toLowerCase().replace(/\s+/g, ' ');
}

/** Names the trade, because roofing's "Starter strip" is not the "Starter strip" of siding. */
function buildCrossTradeAlias(line: AliasedLine): string {
  return `${TRADE_LABELS[line.trade]}: ${line.description.trim()}`;
}

function buildAlias(priceItem: AliasedItem, line: AliasedLine): string {
  return line.trade === priceItem.trade ? line.description.trim() : buildCrossTradeAlias(line);
}

/** The item's aliases without the line. */
export function removeAlias(priceItem: AliasedItem, line: AliasedLine): string[] {
  const removedAlias = normalizeAlias(buildAlias(priceItem, line));
  return (priceItem.aliases ?? []).filter((alias) => normalizeAlias(alias) !== removedAlias);
}

/** The item's aliases with the line added. At the limit, the oldest alias is dropped. */
export function addAlias(priceItem: AliasedItem, line: AliasedLine): string[] {
  return [...removeAlias(priceItem, line), buildAlias(priceItem, line)].slice(
    -LIMITS.maxAliasCount,
  );
}

/** Returns a function that finds the items that a member confirmed for a line. */
export function createAliasLookup(
  priceItems: readonly MatchablePriceItem[],
): (line: AliasedLine) => MatchablePriceItem[] {
  const itemsByAlias = new Map<string, Set<MatchablePriceItem>>();
  for (const item of priceItems) {
    for (const alias of item.aliases ?? []) {
      const key = normalizeAlias(alias);
      itemsByAlias.set(key, (itemsByAlias.get(key) ?? new Set<MatchablePriceItem>()).add(item));
    }
  }
  const findItems = (alias: string): MatchablePriceItem[] => [
    ...(itemsByAlias.get(normalizeAlias(alias)) ?? []),
  ];
  return (line) =>
    itemsByAlias.size === 0
      ? []
      : [
          ...findItems(line.description).filter((item) => item.trade === line.trade),
          ...findItems(buildCrossTradeAlias(line)),
        ];
}
