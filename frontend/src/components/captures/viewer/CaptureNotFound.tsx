import type { ReactNode } from 'react';

import { EmptyView, LoadingView, TopBar } from '@/components/ui';
import { useIsLoading } from '@/hooks/useDocuments';
import { useProject } from '@/hooks/useProject';

export function CaptureNotFound(): ReactNode {
  const isLoading = useIsLoading('captures', useProject().id);
  return (
    <>
      <TopBar title="Capture" />
      {isLoading ? (
        <LoadingView />
      ) : (
        <EmptyView
          icon="image"
          title="Capture not found"
          message="It was deleted, or it is not on this phone yet."
        />
      )}
    </>
  );
}
