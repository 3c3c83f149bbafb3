import { deburr, partition } from 'es-toolkit';

import type { Trade } from '../core';
import type { PriceItem } from './priceItem';

// A slash or point before a digit is part of a size such as 1/2 or 4.5.
const SEPARATORS = /(?:[\s!-\-:-@[-`{-~\u2010-\u2033]|[./](?!\d))+/g;
const NON_ASCII = /[\u0080-\uffff]/;
const PLURAL_SUFFIX = /^(.{3,}?)(?:ies|es|s)$/;

interface IndexEntry {
  priceItem: PriceItem;
  nameText: string;
  /** The name, SKU and aliases. */
  fullText: string;
}

export type PriceItemSearch = (searchText: string, trade: Trade | 'all') => PriceItem[];

/** Puts a space before every word, so that a prefix match is one `includes` call. */
function normalizeText(text: string): string {
  return ` ${NON_ASCII.test(text) ? deburr(text) : text}`.toLowerCase().replace(SEPARATORS, ' ');
}

// An unchanged item keeps its identity, so an edit normalizes one item and not the whole book.
const entriesByItem = new WeakMap<PriceItem, IndexEntry>();

function getIndexEntry(priceItem: PriceItem): IndexEntry {
  const cachedEntry = entriesByItem.get(priceItem);
  if (cachedEntry) return cachedEntry;
  const nameText = normalizeText(priceItem.name);
  const skuText = normalizeText(priceItem.sku ?? '');
  const aliasText = priceItem.aliases.map(normalizeText).join('');
  const fullText = `${nameText}${aliasText}${skuText} ${skuText.replaceAll(' ', '')}`;
  const entry = { priceItem, nameText, fullText };
  entriesByItem.set(priceItem, entry);
  return entry;
}

// localeCompare crosses into native code on Hermes, which is too slow for 10,000 items.
function compareNames(first: IndexEntry, second: IndexEntry): number {
  if (first.nameText === second.nameText) return 0;
  return first.nameText < second.nameText ? -1 : 1;
}

function parsePrefixes(searchText: string): string[] {
  const words = normalizeText(searchText).split(' ').filter(Boolean);
  return words.map((word) => ` ${word.replace(PLURAL_SUFFIX, '$1')}`);
}

/**
 * An item matches when every word of `searchText` starts a word of its name, SKU or aliases. Names that
 * start with the first word come first; each group is alphabetical.
 */
export function createPriceItemSearch(priceItems: readonly PriceItem[]): PriceItemSearch {
  const entries = priceItems.map(getIndexEntry).sort(compareNames);

  return function searchPriceItems(searchText, trade) {
    const prefixes = parsePrefixes(searchText);
    const [firstPrefix = ''] = prefixes;
    let matches =
      trade === 'all' ? entries : entries.filter((entry) => entry.priceItem.trade === trade);
    for (const prefix of prefixes)
      matches = matches.filter((entry) => entry.fullText.includes(prefix));
    return partition(matches, (entry) => entry.nameText.startsWith(firstPrefix))
      .flat()
      .map((entry) => entry.priceItem);
  };
}
