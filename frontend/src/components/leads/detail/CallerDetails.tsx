import {
  formatLeadTitle,
  formatPhoneNumber,
  formatRelativeTime,
  getContactNumber,
  LEAD_STATUS_LABELS,
  PROJECT_STATUS_LABELS,
  type CallerHistory,
  type Lead,
} from '@gablebid/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';
import { openDirections, openTextMessage } from '@/services/externalLinks';

import { openLead } from '../openLead';
import { useLeadActions } from '../useLeadActions';

const MAX_HISTORY_ROW_COUNT = 3;

export function ContactRows({ lead }: { lead: Lead }): ReactNode {
  const { receptionistNumber } = useOrganization();
  const { callBack } = useLeadActions(lead);
  const { address, callbackNumber } = lead;
  const number = getContactNumber(lead);
  if (!number && !address) return null;
  return (
    <RowGroup>
      {address ? (
        <ListRow
          icon="map-pin"
          title={address}
          subtitle="Directions"
          onPress={() => openDirections(address)}
        />
      ) : null}
      {callbackNumber && callbackNumber !== number ? (
        <ListRow
          icon="phone-forwarded"
          title={formatPhoneNumber(callbackNumber, receptionistNumber)}
          subtitle="Call the number they gave"
          onPress={() => callBack(callbackNumber)}
        />
      ) : null}
      {number ? (
        <ListRow
          icon="message-square"
          title="Send a text"
          onPress={() => openTextMessage(number)}
        />
      ) : null}
    </RowGroup>
  );
}

export function CallerHistoryRows({
  history: { projects, otherLeads },
}: {
  history: CallerHistory;
}): ReactNode {
  if (projects.length + otherLeads.length === 0) return null;
  return (
    <>
      <SectionLabel title="From this number" />
      <RowGroup>
        {projects.slice(0, MAX_HISTORY_ROW_COUNT).map(({ id, title, customerName, status }) => (
          <ListRow
            key={id}
            icon="folder"
            title={title}
            subtitle={`${customerName} · ${PROJECT_STATUS_LABELS[status]}`}
            onPress={() => router.push(`/projects/${id}`)}
          />
        ))}
        {otherLeads.slice(0, MAX_HISTORY_ROW_COUNT).map((lead) => (
          <ListRow
            key={lead.id}
            icon="phone-incoming"
            title={formatLeadTitle(lead)}
            subtitle={`Called ${formatRelativeTime(lead.receivedAt)} · ${LEAD_STATUS_LABELS[lead.status]}`}
            onPress={() => openLead(lead.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
