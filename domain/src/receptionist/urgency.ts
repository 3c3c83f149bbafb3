import { removeHesitations } from './callerSpeech';
import { listCallerTexts } from './callTranscript';
import type { Lead, LeadUrgency } from './lead';

/** "Can't" and "won't" are absent because they stress the urgency, as does "if it wasn't". */
const NEGATION =
  "(?:not|nothing|hardly|far from|by no means|in no way|no need for|(?<!if (?:it|this) )(?:is|was|are|ai|do|does|would)n'?t)";

const ADJECTIVE =
  'big|huge|real|major|true|actual|total|dire|urgent|immediate|serious|super|crazy|911|life[ -]or[ -]death';

/** Words that keep a negation in scope. Any other word ends it, as in "not kidding" or "not working". */
const LINKING_WORD = [
  ADJECTIVE,
  'an?|any|some|such|of|as|to|be|in|about|with|for|urgent or',
  String.raw`(?!only)\w+ly|quite|even|yet|much|at all|that (?:big|bad|much)|kind|sort|way`,
  "have|having|need|calling|seem|look|feel|sound|qualif(?:y|ies)|counts?|considered|what (?:i|you)(?:'d| would)",
  // "I don't think it's an emergency" carries the negation into the next clause.
  "(?:think|believe|say|saying|call|consider|describe|like)(?: that)?(?: (?:it|this|that|there)(?:'?s| is)?)?",
].join('|');

const NON_EMERGENCY_PATTERN = new RegExp(
  [
    String.raw`\b${NEGATION}(?: (?:${LINKING_WORD})){0,7}(?: emergency)+`,
    String.raw`(?<!\boh )\b(?:no|non)(?: (?:${ADJECTIVE}|(?:rush|hurry) or))?[ -]emergency`,
    'emergency exit',
  ].join('|'),
  'g',
);

/** A missed emergency costs more than a false one, so an unrecognized negation counts as an emergency. */
export function statesEmergency(callerText: string): boolean {
  const text = removeHesitations(callerText).toLowerCase().replaceAll('’', "'");
  return /\bemergency\b/.test(text.replace(NON_EMERGENCY_PATTERN, ''));
}

/** Outside business hours only the caller's word "emergency" counts; within them, so does `modelUrgency`. */
export function resolveLeadUrgency(
  { transcript, isAfterHours }: Pick<Lead, 'transcript' | 'isAfterHours'>,
  modelUrgency: LeadUrgency = 'normal',
): LeadUrgency {
  if (listCallerTexts(transcript).some(statesEmergency)) return 'urgent';
  return isAfterHours ? 'normal' : modelUrgency;
}
