import { collapseWhitespace } from '../callTranscript';
import type { ReceptionistSettings } from '../receptionistConfig';

/** Every call that the receptionist answers plays this after the organization's greeting. */
export const AI_DISCLOSURE = 'I’m an AI assistant, and this call is recorded.';

export const CALL_PROMPTS = {
  name: 'May I have your name?',
  need: 'What can we help you with?',
  message: 'What message can I pass on?',
  address: 'What’s the address of the property?',
  callbackNumber: 'What’s the best number to call you back on?',
} as const;

export interface CallStep {
  id: string;
  prompt: string;
}

export interface CallScript {
  opening: string;
  /** Empty for voicemail. */
  steps: CallStep[];
}

export interface CallSituation {
  businessName: string;
  isVoicemail: boolean;
  isAfterHours: boolean;
  isNumberWithheld: boolean;
}

const AFTER_HOURS_NOTICE = 'We’re closed right now. If it can’t wait, say “emergency”.';

function buildStep(id: keyof typeof CALL_PROMPTS): CallStep {
  return { id, prompt: CALL_PROMPTS[id] };
}

/** Without final punctuation, speech synthesis runs a sentence into the next one. */
function terminateSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

export function buildCallScript(
  { greeting, questions }: Pick<ReceptionistSettings, 'greeting' | 'questions'>,
  { businessName, isVoicemail, isAfterHours, isNumberWithheld }: CallSituation,
): CallScript {
  if (isVoicemail) {
    const introduction = terminateSentence(`You’ve reached ${businessName}`);
    return {
      opening: `${introduction} This call is recorded. Please leave your name, number and a message.`,
      steps: [],
    };
  }
  const opening = `${terminateSentence(collapseWhitespace(greeting))} ${AI_DISCLOSURE}`;
  const contactSteps = [
    buildStep('address'),
    ...(isNumberWithheld ? [buildStep('callbackNumber')] : []),
  ];
  if (isAfterHours) {
    return {
      opening: `${opening} ${AFTER_HOURS_NOTICE}`,
      steps: [buildStep('message'), buildStep('name'), ...contactSteps],
    };
  }
  const questionSteps = questions.map((question, index) => ({
    id: `question${index + 1}`,
    prompt: collapseWhitespace(question),
  }));
  return {
    opening,
    steps: [buildStep('name'), buildStep('need'), ...contactSteps, ...questionSteps],
  };
}
