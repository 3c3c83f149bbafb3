import type { CallableRequestData } from '@gablebid/domain';
import { toast } from 'sonner-native';

import { useConfirm } from '@/components/ui';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useCallable } from '@/hooks/useCallable';
import { useSession } from '@/hooks/useSession';

type ConfirmedScope = CallableRequestData<'deleteAccount'>['confirmedScope'];

const WARNINGS: Record<ConfirmedScope, string> = {
  account: 'Your sign-in and profile will be deleted. This cannot be undone.',
  organization:
    'Your organization and all of its projects, prices, photos and recordings will be deleted too. This cannot be undone.',
};

export function useDeleteAccount(): AsyncAction<[ConfirmedScope]> {
  const session = useSession();
  const confirm = useConfirm();
  const deleteAccount = useCallable('deleteAccount');
  return useAsyncAction(async (confirmedScope) => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: WARNINGS[confirmedScope],
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount({ confirmedScope });
    await session.purgeAndSignOut();
    toast.success('Your account has been deleted.');
  });
}
