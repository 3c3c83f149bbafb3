import { formatLeadTitle, LEAD_STATUS_LABELS, type Lead, type LeadStatus } from '@gablebid/domain';

import { showUndoToast } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { openDialer } from '@/services/externalLinks';
import { buildUpdate } from '@/store/writes';

interface LeadActions {
  changeStatus: (status: Exclude<LeadStatus, 'converted'>) => void;
  callBack: (number: string) => Promise<void>;
}

export function useLeadActions(lead: Lead): LeadActions {
  const write = useWrite();

  function writeStatus(currentLead: Lead, status: LeadStatus): void {
    write(`Change the status of “${formatLeadTitle(lead)}”`, [
      buildUpdate('leads', currentLead, { status }),
    ]);
  }

  function changeStatus(status: LeadStatus): void {
    writeStatus(lead, status);
    showUndoToast(`Marked as ${LEAD_STATUS_LABELS[status].toLowerCase()}`, () =>
      writeStatus({ ...lead, status }, lead.status),
    );
  }

  async function callBack(number: string): Promise<void> {
    const hasOpened = await openDialer(number);
    if (hasOpened && !['contacted', 'converted'].includes(lead.status)) changeStatus('contacted');
  }

  return { changeStatus, callBack };
}
