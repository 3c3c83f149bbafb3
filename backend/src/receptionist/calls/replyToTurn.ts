import { advanceConversation } from '@gablebid/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCallSessions, type CallSession } from './callSession';
import { interpretTurn } from './interpretTurn';
import { buildVerbs, getGatherId, type CallEvent, type Verb } from './jambonzProtocol';
import { fitText } from '../../analysis/modelText';
import type { BackendContext } from '../../context';

/** About five minutes of speech without a pause. */
const MAX_SPEECH_LENGTH = 5000;

/** Older jambonz releases send no `verb_id`; each of their turns counts as new. */
function isRepeatedTurn({ verb_id: gatherId }: CallEvent, { conversation }: CallSession): boolean {
  return gatherId !== undefined && gatherId !== getGatherId(conversation);
}

/** A retried hook changes nothing. Resolves with undefined after the call has ended. */
function updateSession(
  db: Firestore,
  event: CallEvent,
  buildChanges: (session: CallSession) => Partial<CallSession>,
): Promise<CallSession | undefined> {
  const reference = getCallSessions(db).doc(event.call_sid);
  return db.runTransaction(async (transaction) => {
    const session = (await transaction.get(reference)).data();
    if (!session || isRepeatedTurn(event, session)) return session;
    const changes = buildChanges(session);
    transaction.update(reference, changes);
    return { ...session, ...changes };
  });
}

export async function replyToTurn(context: BackendContext, event: CallEvent): Promise<Verb[]> {
  const { db, settings } = context;
  const speech = fitText(event.speech?.alternatives[0]?.transcript ?? '', MAX_SPEECH_LENGTH);
  const pendingSession = await updateSession(db, event, () => ({ pendingSpeech: speech }));
  const interpretation = pendingSession && (await interpretTurn(context, pendingSession));
  const session = await updateSession(db, event, ({ conversation }) => ({
    conversation: advanceConversation(conversation, speech, interpretation),
    pendingSpeech: '',
  }));
  return session ? buildVerbs(settings, session.conversation) : [{ verb: 'hangup' }];
}
