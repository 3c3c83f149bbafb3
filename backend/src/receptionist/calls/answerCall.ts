import {
  buildCallScript,
  isReceptionistAnswering,
  isWithinBusinessHours,
  normalizePhoneNumber,
  startConversation,
  type EpochMs,
} from '@gablebid/domain';

import { getCallSessions, type CallSession } from './callSession';
import { buildVerbs, type CallEvent, type Verb } from './jambonzProtocol';
import type { BackendContext } from '../../context';
import { findCallRecipient, type CallRecipient } from '../callRecipient';

function buildSession(
  { organization, config }: CallRecipient,
  { call_sid: callId, from }: CallEvent,
  startedAt: EpochMs,
): CallSession {
  const businessName = organization.name;
  const isVoicemail = !isReceptionistAnswering(config, organization.planStatus);
  const script = buildCallScript(config, {
    businessName,
    isVoicemail,
    isAfterHours: !isWithinBusinessHours(config.hours, startedAt, organization.timeZone),
    isNumberWithheld: normalizePhoneNumber(from, organization.receptionistNumber) === null,
  });
  return {
    callId,
    orgId: organization.id,
    from,
    startedAt,
    isVoicemail,
    businessName,
    services: config.services,
    conversation: startConversation(script),
    pendingSpeech: '',
  };
}

export async function answerCall(
  { db, settings, getNow }: BackendContext,
  event: CallEvent,
): Promise<Verb[]> {
  const newSession = buildSession(await findCallRecipient(db, event.to), event, getNow());
  const reference = getCallSessions(db).doc(event.call_sid);
  const session = await db.runTransaction(async (transaction) => {
    const storedSession = (await transaction.get(reference)).data();
    if (!storedSession) transaction.create(reference, newSession);
    return storedSession ?? newSession;
  });
  return buildVerbs(settings, session.conversation);
}
