import { groupBy, orderBy } from 'es-toolkit';

import type { Project } from '../projects';
import { getContactNumber, type Lead } from './lead';
import { normalizePhoneNumber } from './phoneNumbers';

export interface CallerHistory {
  /** The other calls from the same number, newest first. */
  otherLeads: Lead[];
  /** The projects of a customer with that number, except the one that this lead became. */
  projects: Project[];
}

/** The last digits before any extension. They are the same in every notation of a number. */
function getNumberSuffix(text: string | null): string {
  return (/\d[\d\s()./–-]{5,}/.exec(text ?? '')?.[0] ?? '').replace(/\D/g, '').slice(-6);
}

/** Indexes by number suffix, because parsing every project's phone number is slow without a JIT. */
export function createCallerHistoryLookup(
  leads: readonly Lead[],
  projects: readonly Project[],
): (lead: Lead) => CallerHistory {
  const leadsByNumber = groupBy(leads, (lead) => getContactNumber(lead) ?? '');
  const projectsBySuffix = groupBy(projects, ({ customerPhone }) => getNumberSuffix(customerPhone));

  return function getCallerHistory(lead) {
    const number = getContactNumber(lead);
    if (!number) return { otherLeads: [], projects: [] };
    const otherLeads = (leadsByNumber[number] ?? []).filter(({ id }) => id !== lead.id);
    return {
      otherLeads: orderBy(otherLeads, ['receivedAt'], ['desc']),
      projects: (projectsBySuffix[getNumberSuffix(number)] ?? []).filter(
        ({ id, customerPhone }) =>
          id !== lead.projectId && normalizePhoneNumber(customerPhone ?? '', number) === number,
      ),
    };
  };
}
