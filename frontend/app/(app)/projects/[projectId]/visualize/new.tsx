import { groupVisualizations } from '@gablebid/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingView, Screen, TopBar } from '@/components/ui';
import { VisualizationComposer } from '@/components/visualizations/request/VisualizationComposer';
import { useIsLoading, useProjectChildren } from '@/hooks/useDocuments';
import { useProject } from '@/hooks/useProject';

export default function NewVisualizationRoute(): ReactNode {
  const project = useProject();
  const { captureId, requestId } = useLocalSearchParams<{
    captureId?: string;
    requestId?: string;
  }>();
  const groups = groupVisualizations(useProjectChildren('visualizations', project.id));
  const previousGroup = groups.find((group) => group.requestId === requestId);
  const areCapturesLoading = useIsLoading('captures', project.id);
  const areVisualizationsLoading = useIsLoading('visualizations', project.id);

  return (
    <Screen>
      <TopBar
        title={previousGroup ? 'Try again with changes' : 'New preview'}
        subtitle={project.title}
      />
      {areCapturesLoading || areVisualizationsLoading ? (
        <LoadingView />
      ) : (
        <VisualizationComposer initialCaptureId={captureId} previousGroup={previousGroup} />
      )}
    </Screen>
  );
}
