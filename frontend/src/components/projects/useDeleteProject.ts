import type { Project } from '@gablebid/domain';
import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { useConfirm } from '@/components/ui';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useCallable } from '@/hooks/useCallable';
import { useDiscardUpload } from '@/hooks/useDiscardUpload';
import { useAppStore } from '@/hooks/useStore';
import { discardOperations } from '@/store/outboxSlice';
import { waitForOutbox } from '@/sync/waitForOutbox';

export function useDeleteProject(project: Project): AsyncAction<[]> {
  const store = useAppStore();
  const confirm = useConfirm();
  const deleteProject = useCallable('deleteProject');
  const discardUpload = useDiscardUpload();

  async function discardUnsyncedWork(): Promise<void> {
    const { outbox, uploads } = store.getState();
    const operations = outbox.failed.filter(({ writes }) =>
      writes.some(({ id, scopeId }) => id === project.id || scopeId === project.id),
    );
    store.dispatch(discardOperations(operations.map(({ id }) => id)));
    const captures = Object.values(uploads.queue).map(({ capture }) => capture);
    await Promise.all(
      captures.filter(({ projectId }) => projectId === project.id).map(discardUpload),
    );
  }

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this project?',
      message: `“${project.title}” and all of its captures, estimates, previews and documents will be deleted for the whole team.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A create that is still queued would bring the project back.
    await waitForOutbox(store);
    await deleteProject({ projectId: project.id });
    router.dismissTo('/projects');
    toast.success('Project deleted');
    await discardUnsyncedWork();
  });
}
