import type { Visualization } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCallable } from '@/hooks/useCallable';
import { useIsAiAvailable } from '@/hooks/usePlanStatus';
import { createId } from '@/services/createId';

export function RetryVariantButton({ variant }: { variant: Visualization }): ReactNode {
  const isAiAvailable = useIsAiAvailable();
  const retryVisualization = useCallable('retryVisualization');
  const retry = useAsyncAction(() =>
    retryVisualization({
      requestId: createId(),
      projectId: variant.projectId,
      visualizationId: variant.id,
    }),
  );
  return (
    <ActionButton
      label="Retry"
      accessibilityLabel={`Retry ${variant.label}`}
      icon="refresh-cw"
      variant="secondary"
      isCompact
      isLoading={retry.isRunning}
      disabled={!isAiAvailable}
      onPress={retry.run}
    />
  );
}
