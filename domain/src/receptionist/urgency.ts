import { listCallerTexts } from './callTranscript';
import type { Lead, LeadUrgency } from './lead';

const ADJECTIVE = 'big|huge|real|major|true|actual|total|dire|urgent|immediate|serious';
const FILLER = `${ADJECTIVE}|an?|any|really|exactly|quite|necessarily|yet|like|much|kind|sort|of|uh|um`;
const OPINION =
  "(?:really )?(?:think|believe|say|call|consider|like)(?: (?:it|this|that)(?:'?s| is)?){1,2}";

/** Only fillers may follow the negation, so "no it's an emergency" and "not kidding, an emergency" do not match. */
const NEGATED_EMERGENCY_PATTERN = new RegExp(
  [
    String.raw`\b(?:no|non)(?: (?:${ADJECTIVE}|(?:rush|hurry) or))?[ -]emergency`,
    String.raw`(?:\b(?:not|hardly|nothing|isnt|dont)|n't)(?: ${OPINION}| urgent or)?(?:,? (?:${FILLER})){0,5},? emergency`,
  ].join('|'),
  'g',
);

export function statesEmergency(callerText: string): boolean {
  const text = callerText.toLowerCase().replaceAll('’', "'");
  return /\bemergency\b/.test(text.replace(NEGATED_EMERGENCY_PATTERN, ''));
}

/** Outside business hours only the caller's word "emergency" counts; within them, so does `modelUrgency`. */
export function resolveLeadUrgency(
  { transcript, isAfterHours }: Pick<Lead, 'transcript' | 'isAfterHours'>,
  modelUrgency: LeadUrgency = 'normal',
): LeadUrgency {
  if (listCallerTexts(transcript).some(statesEmergency)) return 'urgent';
  return isAfterHours ? 'normal' : modelUrgency;
}
