import { formatCallTranscript, recordCallerTurn } from '@gablebid/domain';
import * as logger from 'firebase-functions/logger';

import { getCallSessions, type CallSession } from './callSession';
import type { CallEvent } from './jambonzProtocol';
import { receiveFinishedCall } from './receiveFinishedCall';
import type { BackendContext } from '../../context';
import { readQuery } from '../../database';
import { readCallRecipient } from '../callRecipient';
import { writeLead } from '../leads/writeLead';

/** Longer than any conversation within the turn limit. */
const SESSION_TIMEOUT_MS = 30 * 60 * 1000;

/** The session is deleted last, so that an interrupted run can be repeated. */
async function finishSession(
  context: BackendContext,
  session: CallSession,
  { durationSeconds, wasAnswered }: { durationSeconds: number | null; wasAnswered: boolean },
): Promise<void> {
  const { callId, orgId, from, startedAt, isVoicemail, conversation, pendingSpeech } = session;
  await writeLead(context, await readCallRecipient(context.db, orgId), {
    callId,
    from,
    transcript: formatCallTranscript(recordCallerTurn(conversation, pendingSpeech).utterances),
    recordingKey: wasAnswered ? session.recordingKey : null,
    durationSeconds,
    isVoicemail,
    receivedAt: startedAt,
  });
  await getCallSessions(context.db).doc(callId).delete();
}

export async function finishCall(
  context: BackendContext,
  { call_sid: callId, call_status: status, from, to, duration }: CallEvent,
): Promise<void> {
  const session = (await getCallSessions(context.db).doc(callId).get()).data();
  const durationSeconds = duration ?? null;
  if (session) {
    await finishSession(context, session, { durationSeconds, wasAnswered: status === 'completed' });
  } else {
    // The call hook has not succeeded, or the status is a repeated one.
    await receiveFinishedCall(context, { callId, from, to, durationSeconds });
  }
}

/** Writes the leads of calls whose final status never arrived. */
export async function finishStaleCalls(context: BackendContext): Promise<void> {
  const { db, getNow } = context;
  const sessions = await readQuery(
    getCallSessions(db).where('startedAt', '<', getNow() - SESSION_TIMEOUT_MS),
  );
  for (const session of sessions) {
    await finishSession(context, session, { durationSeconds: null, wasAnswered: true }).catch(
      (error) => logger.error(`Finishing callId ${session.callId} failed.`, error),
    );
  }
}
