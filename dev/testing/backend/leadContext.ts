import { randomUUID } from 'node:crypto';

import type { LanguageModel } from '@gablebid/backend/src/adapters/languageModel';
import type { MemberContext } from '@gablebid/backend/src/context';
import { getCollection, readQuery } from '@gablebid/backend/src/database';
import { AppError, type Lead, type ReceptionistConfig } from '@gablebid/domain';

import { createMemberContext } from './backendContext';
import { buildReceptionistNumber } from '../../calls/buildReceptionistNumber';
import { saveDocuments } from '../../seed/seedContext';
import { buildReceptionistConfig } from '../builders/leadBuilders';

type ReceptionistOptions = Parameters<typeof createMemberContext>[0] & {
  config?: Partial<ReceptionistConfig>;
};

export type ReceptionistContext = MemberContext & { receptionistNumber: string };

export const failingLanguageModel: LanguageModel = {
  generateObject: () =>
    Promise.reject(new AppError('model_unavailable', 'The model server returned HTTP 500.')),
};

/** The admin of a new organization that has a receptionist number and is always open. */
export async function createReceptionistContext({
  config,
  organization,
  ...options
}: ReceptionistOptions = {}): Promise<ReceptionistContext> {
  const id = randomUUID();
  const receptionistNumber = buildReceptionistNumber(id);
  const context = await createMemberContext({
    ...options,
    organization: { id, receptionistNumber, ...organization },
  });
  await saveDocuments(context.db, 'receptionistConfigs', [buildReceptionistConfig(id, config)]);
  return { ...context, receptionistNumber };
}

export function listLeads({ db, member }: MemberContext): Promise<Lead[]> {
  return readQuery(getCollection(db, 'leads').where('orgId', '==', member.orgId));
}
