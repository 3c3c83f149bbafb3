import { randomUUID } from 'node:crypto';

import type { Lead, Member, Organization } from '@gablebid/domain';

import { buildReceptionistConfig, buildTestLead } from './builders/leadBuilders';
import { createCompany, saveOnServer } from './server';
import { buildReceptionistNumber } from '../calls/buildReceptionistNumber';

/** Creates an organization with one admin, a receptionist that is always open, and the given leads. */
export async function createCompanyWithLeads(
  ...leadFields: Partial<Lead>[]
): Promise<{ organization: Organization; member: Member; leads: Lead[] }> {
  const orgId = randomUUID();
  const leads = leadFields.map((fields) => buildTestLead({ orgId, ...fields }));
  const [company] = await Promise.all([
    createCompany({ id: orgId, receptionistNumber: buildReceptionistNumber(orgId) }),
    saveOnServer('receptionistConfigs', [buildReceptionistConfig(orgId)]),
    saveOnServer('leads', leads),
  ]);
  return { ...company, leads };
}
