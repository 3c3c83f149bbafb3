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
  /** `fullText` without spaces. */
  compactText: string;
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
  const fullText =
    nameText + normalizeText(`${priceItem.aliases.join(' ')} ${priceItem.sku ?? ''} `);
  const entry = { priceItem, nameText, fullText, compactText: fullText.replaceAll(' ', '') };
  entriesByItem.set(priceItem, entry);
  return entry;
}

// localeCompare crosses into native code on Hermes, which is too slow for 10,000 items.
function compareNames(first: IndexEntry, second: IndexEntry): number {
  if (first.nameText === second.nameText) return 0;
  return first.nameText < second.nameText ? -1 : 1;
}

/** Suppliers drop vowels, as in SHNGL. Three letters must be a whole word: "str" also starts "strip". */
function buildShorthandPrefix(word: string): string | null {
  const shorthand = word.replace(/\B[aeiou]/g, '').replace(/([a-z])\1/g, '$1');
  if (shorthand === word || shorthand.length < 3) return null;
  return shorthand.length === 3 ? ` ${shorthand} ` : ` ${shorthand}`;
}

/** Prefers the start of a word, and looks inside and across words ("wood", "dripedge") only if none has it. */
function filterByWord(entries: IndexEntry[], word: string): IndexEntry[] {
  const prefix = ` ${word}`;
  const shorthandPrefix = buildShorthandPrefix(word);
  const matches = entries.filter(
    ({ fullText }) =>
      fullText.includes(prefix) || (shorthandPrefix && fullText.includes(shorthandPrefix)),
  );
  return matches.length > 0
    ? matches
    : entries.filter(({ compactText }) => compactText.includes(word));
}

/**
 * An item matches when its name, SKU or aliases have every word of `searchText`, in any order. Names that
 * start with the first word come first; each group is alphabetical.
 */
export function createPriceItemSearch(priceItems: readonly PriceItem[]): PriceItemSearch {
  const entries = priceItems.map(getIndexEntry).sort(compareNames);

  return function searchPriceItems(searchText, trade) {
    const words = normalizeText(searchText)
      .split(' ')
      .filter(Boolean)
      .map((word) => word.replace(PLURAL_SUFFIX, '$1'));
    const tradeEntries =
      trade === 'all' ? entries : entries.filter(({ priceItem }) => priceItem.trade === trade);
    const matches = words.reduce(filterByWord, tradeEntries);
    const namePrefix = ` ${words[0] ?? ''}`;
    return partition(matches, ({ nameText }) => nameText.startsWith(namePrefix))
      .flat()
      .map(({ priceItem }) => priceItem);
  };
}
