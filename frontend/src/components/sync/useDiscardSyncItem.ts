import { useDeleteCapture } from '@/components/captures/viewer/useDeleteCapture';
import { useConfirm } from '@/components/ui';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { discardOperations } from '@/store/outboxSlice';
import type { SyncItem } from '@/store/syncItemSelectors';

export function useDiscardSyncItem(): AsyncAction<[SyncItem]> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const deleteCapture = useDeleteCapture();
  return useAsyncAction(async ({ id, label, capture }: SyncItem) => {
    const isConfirmed = await confirm({
      title: 'Discard this work?',
      message: `“${label}” exists only on this phone and will be gone for good.`,
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (capture) await deleteCapture(capture);
    else dispatch(discardOperations([id]));
  });
}
