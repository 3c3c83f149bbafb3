import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppStack } from '@/components/app/AppStack';
import { EmptyView, LoadingView, Screen, TopBar } from '@/components/ui';
import { useDocument, useIsLoading } from '@/hooks/useDocuments';
import { ProjectContext, useProjectListeners } from '@/hooks/useProject';

export default function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useDocument('projects', projectId);
  const isLoading = useIsLoading('projects');
  useProjectListeners(projectId);

  if (!project) {
    return (
      <Screen>
        <TopBar title="Project" />
        {isLoading ? (
          <LoadingView />
        ) : (
          <EmptyView
            icon="folder"
            title="Project not found"
            message="It may have been deleted by a teammate."
          />
        )}
      </Screen>
    );
  }
  return (
    <ProjectContext value={project}>
      <AppStack />
    </ProjectContext>
  );
}
