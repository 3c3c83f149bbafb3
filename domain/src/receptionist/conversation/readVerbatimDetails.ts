import { maxBy } from 'es-toolkit';

import { collapseWhitespace, listCallerTexts, parseCallTranscript } from '../callTranscript';
import type { LeadDetails } from '../lead';
import { CALL_PROMPTS } from './callScript';

const MAX_NAME_WORD_COUNT = 4;

const LEAD_IN_PATTERN =
  /^(?:(?:hi|hello|hey|yes|yeah|sure|okay|ok|oh|uh|um)[,.!]? )*(?:(?:my name is|my name['’]s|the address is|this is|it is|it['’]s|i am|i['’]m|we['’]re) )?(?:at )?/i;

/** Short replies that are a refusal, a question or a request instead of a name. */
const NOT_A_NAME_PATTERN =
  /[\d?]|\b(?:hi|hello|yes|no|not|what|why|who|how|i|my|you|the|need|want|emergency|operator|human|person|representative)\b/i;

function stripLeadIn(answer: string): string {
  return answer.replace(LEAD_IN_PATTERN, '').replace(/[.!]$/, '');
}

function isPlausibleName(text: string): boolean {
  return text.split(' ').length <= MAX_NAME_WORD_COUNT && !NOT_A_NAME_PATTERN.test(text);
}

function findLongest(texts: string[]): string | undefined {
  return maxBy(texts, (text) => text.length);
}

/** Pairs the scripted questions with the replies to them, so that a lead is useful without a language model. */
export function readVerbatimDetails(transcript: string, questions: readonly string[]): LeadDetails {
  const utterances = parseCallTranscript(transcript);

  /** Latest first, because a question is repeated when the first reply did not answer it. */
  function listReplies(prompt: string): string[] {
    const isAsked = (index: number): boolean =>
      utterances[index]?.speaker === 'receptionist' && utterances[index].text.endsWith(prompt);
    return utterances
      .filter(({ speaker }, index) => speaker === 'caller' && isAsked(index - 1))
      .map(({ text }) => text)
      .reverse();
  }

  const needReplies = [CALL_PROMPTS.need, CALL_PROMPTS.message].flatMap(listReplies);
  const callerName = listReplies(CALL_PROMPTS.name).map(stripLeadIn).find(isPlausibleName) ?? null;
  const otherTexts = listCallerTexts(transcript).filter((text) => stripLeadIn(text) !== callerName);
  return {
    callerName,
    need: findLongest(needReplies) ?? findLongest(otherTexts) ?? null,
    address:
      listReplies(CALL_PROMPTS.address)
        .map(stripLeadIn)
        .find((text) => /\d/.test(text)) ?? null,
    callbackNumber: listReplies(CALL_PROMPTS.callbackNumber)[0] ?? null,
    answers: questions.flatMap((question) => {
      const [answer] = listReplies(collapseWhitespace(question));
      return answer ? { question, answer } : [];
    }),
  };
}
