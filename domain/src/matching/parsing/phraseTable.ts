import { splitWords } from './splitWords';

/** A trie keyed by word. */
export interface PhraseTable<Value> {
  values?: Value[];
  children: Map<string, PhraseTable<Value>>;
}

function insertPhrase<Value>(table: PhraseTable<Value>, words: string[], values: Value[]): void {
  let node = table;
  for (const word of words) {
    const child = node.children.get(word) ?? { children: new Map() };
    node.children.set(word, child);
    node = child;
  }
  node.values = values;
}

export interface Phrase<Value> {
  words: string[];
  values: Value[];
}

/** Reads comma-separated spellings. Two words may also be written as one: "housewrap". */
export function parsePhrases<Value>(spellings: string, values: Value[]): Phrase<Value>[] {
  return spellings.split(',').flatMap((spelling) => {
    const words = splitWords(spelling);
    const compound = words.join('');
    const variants = words.length === 2 && compound.length > 5 ? [words, [compound]] : [words];
    return variants.map((variant) => ({ words: variant, values }));
  });
}

/** A later phrase overrides an earlier one with the same words. */
export function buildPhraseTable<Value>(phrases: Phrase<Value>[]): PhraseTable<Value> {
  const table: PhraseTable<Value> = { children: new Map() };
  for (const { words, values } of phrases) insertPhrase(table, words, values);
  return table;
}

/** Replaces the longest phrase at each position. `getFallback` handles a word that starts none. */
export function replacePhrases<Value>(
  words: string[],
  table: PhraseTable<Value>,
  getFallback: (word: string) => Value,
): Value[] {
  const result: Value[] = [];
  let nextIndex = 0;
  words.forEach((word, index) => {
    if (index < nextIndex) return;
    let values: Value[] | undefined;
    let node = table.children.get(word);
    for (let endIndex = index + 1; node; endIndex += 1) {
      if (node.values) [values, nextIndex] = [node.values, endIndex];
      node = node.children.get(words[endIndex] ?? '');
    }
    result.push(...(values ?? [getFallback(word)]));
  });
  return result;
}
