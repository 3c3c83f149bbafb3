import { singularize } from '@gablebid/domain';

/** "No" needs a pause after it, which "no 2nd floor" lacks. */
const MARKER = String.raw`(?:no(?=\W\W| wait| make)|wait|sorry|i meant?|actually|make (?:that|it)|scratch that|correction)`;

/** Follows the first number of "2 doors, no wait, it's 3 doors". */
const CORRECTION = new RegExp(
  String.raw`^(?:[ -]?(?!${MARKER})(?<noun>[a-z]+)(?: [a-z]+){0,3}?)?` +
    String.raw`(?<pause>\W+)(?:${MARKER}\W+)+(?:(?:it|that|there)(?:'s| is| are) )?` +
    String.raw`(?<nextValue>\d+(?:\.\d+)?)[ -]?(?<nextNoun>[a-z]+)?`,
);

const LENGTH_WORDS = ['by', 'x', 'foot', 'feet', 'ft'];

function normalizeNoun(noun: string): string {
  return LENGTH_WORDS.includes(noun) ? 'ft' : singularize(noun);
}

/** True when the speaker at once replaces `value` with another number for the same thing. */
export function isCorrected(value: number, followingText: string): boolean {
  const groups = CORRECTION.exec(followingText)?.groups;
  if (!groups || Number(groups.nextValue) === value) return false;
  const { noun, pause = '', nextNoun } = groups;
  if (!nextNoun) return true;
  if (noun) return normalizeNoun(noun) === normalizeNoun(nextNoun);
  // A new sentence with a noun of its own, as in "12 by 14. Actually, 2 coats", is about something else.
  return LENGTH_WORDS.includes(nextNoun) || !/^[.!?] /.test(pause);
}
