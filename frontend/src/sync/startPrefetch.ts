import { PROJECT_COLLECTIONS, type EpochMs, type Project } from '@gablebid/domain';
import { orderBy } from 'es-toolkit';

import { closeProject, openProject } from '@/store/connectionSlice';
import type { RootState } from '@/store/createStore';
import { selectDocuments } from '@/store/documentSelectors';
import { selectIsScopeLive } from '@/store/syncSelectors';
import { ORGANIZATION_SCOPE } from '@/store/writes';

import { evictProjectsWithMedia, selectEvictableProjectIds } from './evictProjects';
import type { StopFunction, SyncContext } from './syncContext';

const PREFETCHED_PROJECT_COUNT = 20;
const PREFETCH_INTERVAL_MS = 1000;

function selectIsProjectLive(state: RootState, projectId: string): boolean {
  return PROJECT_COLLECTIONS.every((collection) =>
    selectIsScopeLive(state, { collection, scopeId: projectId }),
  );
}

/** Caches the children of recent projects for offline use, one project at a time, and bounds the cache. */
export function startPrefetch(context: SyncContext): StopFunction {
  const { store } = context;
  const fetchedVersions = new Map<string, EpochMs>();
  let fetchingProject: Project | undefined;
  let handledProjects: readonly Project[] | undefined;

  function advancePrefetch(): void {
    if (
      !selectIsScopeLive(store.getState(), { collection: 'projects', scopeId: ORGANIZATION_SCOPE })
    ) {
      return;
    }
    if (fetchingProject) {
      if (!selectIsProjectLive(store.getState(), fetchingProject.id)) return;
      fetchedVersions.set(fetchingProject.id, fetchingProject.updatedAt);
      store.dispatch(closeProject(fetchingProject.id));
    }
    const projects = selectDocuments(store.getState(), 'projects');
    if (projects === handledProjects) return;

    const recentProjects = orderBy(projects, ['updatedAt'], ['desc']).slice(
      0,
      PREFETCHED_PROJECT_COUNT,
    );
    fetchingProject = recentProjects.find(
      ({ id, updatedAt }) => fetchedVersions.get(id) !== updatedAt,
    );
    if (fetchingProject) {
      store.dispatch(openProject(fetchingProject.id));
    } else {
      handledProjects = projects;
      void evictProjectsWithMedia(context, selectEvictableProjectIds(store.getState()));
    }
  }

  const timer = setInterval(advancePrefetch, PREFETCH_INTERVAL_MS);
  return () => clearInterval(timer);
}
