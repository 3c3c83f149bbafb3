import { formatCount } from '@gablebid/domain';

import { useCaptureJournal } from '@/components/captures/recording/useCaptureJournal';
import { useConfirm, type Confirmation } from '@/components/ui';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { selectSyncCounts } from '@/store/syncSelectors';

function buildConfirmation(unsyncedCount: number): Confirmation {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'All of your work has synced. You will need a connection to sign in again.',
      confirmLabel: 'Sign out now',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change has', 'changes have')} not synced`,
    message: 'Your team will not get this work until you sign in again on this phone.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Erases the user's data from the device, unless some of it exists nowhere else. */
export function useSignOut(): AsyncAction<[]> {
  const session = useSession();
  const confirm = useConfirm();
  const { signOut } = useAuthActions();
  const { listEntryKeys } = useCaptureJournal();

  async function countUnsyncedItems(): Promise<number> {
    // Read first, because a capture moves from the journal to the queues.
    const journalEntryCount = (await listEntryKeys()).length;
    const { pendingCount, failedCount } = selectSyncCounts(session.store.getState());
    return journalEntryCount + pendingCount + failedCount;
  }

  return useAsyncAction(async () => {
    if (!(await confirm(buildConfirmation(await countUnsyncedItems())))) return;
    const hasUnsyncedItems = (await countUnsyncedItems()) > 0;
    await (hasUnsyncedItems ? signOut() : session.purgeAndSignOut());
  });
}
