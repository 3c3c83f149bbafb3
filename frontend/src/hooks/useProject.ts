import type { Project } from '@gablebid/domain';
import { createContext, useEffect } from 'react';

import { closeProject, openProject } from '@/store/connectionSlice';

import { useRequiredContext } from './useRequiredContext';
import { useAppDispatch } from './useStore';

export const ProjectContext = createContext<Project | null>(null);

/** The open project. Available on every route under `projects/[projectId]`. */
export function useProject(): Project {
  return useRequiredContext(ProjectContext, 'ProjectContext');
}

/** Keeps the listeners of the project's children running while the component is mounted. */
export function useProjectListeners(projectId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(openProject(projectId));
    return () => {
      dispatch(closeProject(projectId));
    };
  }, [dispatch, projectId]);
}
