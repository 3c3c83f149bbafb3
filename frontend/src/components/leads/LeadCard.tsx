import {
  formatContactNumber,
  formatLeadTitle,
  formatRelativeTime,
  isOpenUrgentLead,
  type CallerHistory,
  type Lead,
} from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  IconCircle,
  PressableScale,
  StatusBadge,
  SurfaceCard,
  type IconName,
} from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';
import { spacing } from '@/theme';

import { LeadBadges } from './LeadBadges';
import { openLead } from './openLead';

function getCallIcon({ isVoicemail, need }: Lead): IconName {
  if (isVoicemail) return 'voicemail';
  return need ? 'phone-incoming' : 'phone-missed';
}

export function LeadCard({ lead, history }: { lead: Lead; history: CallerHistory }): ReactNode {
  const { receptionistNumber } = useOrganization();
  const isNew = lead.status === 'new';
  return (
    <PressableScale testID="lead-card" onPress={() => openLead(lead.id)}>
      <SurfaceCard tone={isNew ? 'ai' : undefined}>
        <View style={styles.summary}>
          <IconCircle name={getCallIcon(lead)} color={isNew ? 'ai' : 'textMuted'} />
          <View style={styles.details}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {formatLeadTitle(lead)}
            </AppText>
            <View style={styles.caller}>
              {lead.callerName ? (
                <AppText variant="small" color="textSecondary" numberOfLines={1}>
                  {lead.callerName}
                </AppText>
              ) : null}
              <AppText variant="small" color="textMuted">
                {formatContactNumber(lead, receptionistNumber)}
              </AppText>
            </View>
          </View>
        </View>
        <View style={styles.footer}>
          <LeadBadges lead={lead} history={history}>
            {isOpenUrgentLead(lead) ? <StatusBadge label="Urgent" tone="danger" /> : null}
          </LeadBadges>
          <AppText variant="caption" color="textMuted">
            {formatRelativeTime(lead.receivedAt)}
          </AppText>
        </View>
      </SurfaceCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.compact },
  details: { flex: 1, gap: 2 },
  caller: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
