import { compact, maxBy } from 'es-toolkit';

import { convertSpokenDigits } from '../callerSpeech';
import { collapseWhitespace, listCallerTexts, parseCallTranscript } from '../callTranscript';
import type { LeadDetails } from '../lead';
import { isAnswer, readName, stripLeadIn } from './callerReplies';
import { CALL_PROMPTS } from './callScript';

/** The capital letter tells "this is Helen" from "this is ridiculous". */
const INTRODUCTION_PATTERN = /\b(?:[Mm]y name(?: is|['’]s) |[Tt]his is [A-Z])/;

const ADDRESS_PATTERN =
  /\d|\b(?:street|avenue|road|drive|lane|court|boulevard|circle|corner of)\b/i;

const PHONE_NUMBER_PATTERN = /(?:\d[ ().-]*){10}/;

/** Digits are not counted, because a phone number does not describe the job. */
function findLongest(texts: string[]): string | undefined {
  return maxBy(texts, (text) => convertSpokenDigits(text).replace(/[\d -]/g, '').length);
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
      .filter(isAnswer)
      .reverse();
  }

  const callerTexts = listCallerTexts(transcript).filter(isAnswer);
  const needReplies = [CALL_PROMPTS.need, CALL_PROMPTS.message].flatMap(listReplies);
  const introductions = callerTexts.filter((text) => INTRODUCTION_PATTERN.test(text));
  const [callerName = null] = compact(
    [...listReplies(CALL_PROMPTS.name), ...introductions].map(readName),
  );
  // A voicemail has no questions, so all of it is the message.
  const messages =
    needReplies.length > 0
      ? needReplies
      : callerTexts.filter((text) => stripLeadIn(text) !== callerName);
  return {
    callerName,
    need: findLongest(messages) ?? null,
    address:
      listReplies(CALL_PROMPTS.address)
        .map(stripLeadIn)
        .find((text) => ADDRESS_PATTERN.test(text)) ?? null,
    callbackNumber:
      [...listReplies(CALL_PROMPTS.callbackNumber), ...messages].find((text) =>
        PHONE_NUMBER_PATTERN.test(convertSpokenDigits(text)),
      ) ?? null,
    answers: questions.flatMap((question) => {
      const [answer] = listReplies(collapseWhitespace(question));
      return answer ? { question, answer } : [];
    }),
  };
}
