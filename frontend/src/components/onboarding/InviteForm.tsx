import { profileSchema, ROLE_LABELS, type PendingInvite } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NameField } from '@/components/auth/accountFields';
import { SubmissionNotice } from '@/components/auth/SubmissionNotice';
import { useSubmission } from '@/components/auth/useSubmission';
import {
  ActionButton,
  AppText,
  Icon,
  IconCircle,
  PressableScale,
  SurfaceCard,
} from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import { spacing } from '@/theme';

interface InviteCardProps {
  invite: PendingInvite;
  isSelected: boolean;
  onSelect: () => void;
}

function InviteCard({ invite, isSelected, onSelect }: InviteCardProps): ReactNode {
  return (
    <PressableScale role="radio" aria-checked={isSelected} onPress={onSelect}>
      <SurfaceCard tone={isSelected ? 'primary' : undefined} style={styles.card}>
        <IconCircle name="briefcase" size={48} />
        <View style={styles.texts}>
          <AppText variant="heading">{invite.organizationName}</AppText>
          <AppText variant="small" color="textSecondary">
            {ROLE_LABELS[invite.role]} · Invited by {invite.invitedByName}
          </AppText>
        </View>
        {isSelected ? <Icon name="check" color="primary" /> : null}
      </SurfaceCard>
    </PressableScale>
  );
}

export function InviteForm({
  invites,
  onRefresh,
}: {
  invites: PendingInvite[];
  onRefresh: () => void;
}): ReactNode {
  const acceptance = useSubmission(useCallable('acceptInvite'));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedInvite = invites.find(({ id }) => id === selectedId) ?? invites[0];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = handleSubmit(
    (profile) => selectedInvite && acceptance.run({ ...profile, inviteId: selectedInvite.id }),
  );
  return (
    <>
      {invites.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          isSelected={invite.id === selectedInvite?.id}
          onSelect={() => setSelectedId(invite.id)}
        />
      ))}
      <NameField control={control} name="displayName" hint="Your teammates will see this name." />
      <SubmissionNotice errorCode={acceptance.errorCode} />
      <ActionButton label="Accept invite" isLoading={acceptance.isRunning} onPress={submitForm} />
      {acceptance.errorCode === 'invite_unavailable' ? (
        <ActionButton label="Check again" variant="secondary" onPress={onRefresh} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  texts: { flex: 1, gap: 2 },
});
