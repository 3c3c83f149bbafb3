import { SURFACES } from '@gablebid/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyView, LoadingView, Screen, TopBar } from '@/components/ui';
import { MaskEditor } from '@/components/visualizations/mask/MaskEditor';
import { useDocument, useIsLoading } from '@/hooks/useDocuments';
import { useProject } from '@/hooks/useProject';

export default function MaskRoute(): ReactNode {
  const project = useProject();
  const params = useLocalSearchParams<{ captureId?: string; surface?: string }>();
  const photo = useDocument('captures', params.captureId, project.id);
  const isLoading = useIsLoading('captures', project.id);
  const surface = SURFACES.find((name) => name === params.surface);

  if (!photo || !surface) {
    return (
      <Screen>
        <TopBar title="Mark the area" />
        {isLoading ? (
          <LoadingView />
        ) : (
          <EmptyView
            icon="image"
            title="Photo not found"
            message="Go back and choose another photo."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <MaskEditor photo={photo} surface={surface} />
    </Screen>
  );
}
