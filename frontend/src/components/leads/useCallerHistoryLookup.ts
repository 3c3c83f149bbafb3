import { createCallerHistoryLookup, type CallerHistory, type Lead } from '@gablebid/domain';
import { useMemo } from 'react';

import { useDocuments } from '@/hooks/useDocuments';

export function useCallerHistoryLookup(): (lead: Lead) => CallerHistory {
  const leads = useDocuments('leads');
  const projects = useDocuments('projects');
  return useMemo(() => createCallerHistoryLookup(leads, projects), [leads, projects]);
}
