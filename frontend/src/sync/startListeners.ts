import {
  ORGANIZATION_COLLECTIONS,
  PROJECT_COLLECTIONS,
  type CollectionName,
} from '@gablebid/domain';

import { ORGANIZATION_SCOPE } from '@/store/writes';

import { listenToScope } from './listenToScope';
import type { StopFunction, SyncContext } from './syncContext';

/** Listens to the organization's collections, and to a project's children while it is open. */
export function startListeners(context: SyncContext, orgId: string): StopFunction {
  const stopByProjectId = new Map<string, StopFunction>();

  function listenToCollections(
    collections: readonly CollectionName[],
    scopeId: string,
  ): StopFunction {
    const stops = collections.map((collection) =>
      listenToScope(context, orgId, { collection, scopeId }),
    );
    return () => stops.forEach((stop) => stop());
  }

  function updateProjectListeners(): void {
    const { openProjectIds } = context.store.getState().connection;
    for (const [projectId, stop] of stopByProjectId) {
      if (openProjectIds.includes(projectId)) continue;
      stopByProjectId.delete(projectId);
      stop();
    }
    for (const projectId of openProjectIds) {
      if (!stopByProjectId.has(projectId)) {
        stopByProjectId.set(projectId, listenToCollections(PROJECT_COLLECTIONS, projectId));
      }
    }
  }

  const stopOrganizationListeners = listenToCollections(
    ORGANIZATION_COLLECTIONS,
    ORGANIZATION_SCOPE,
  );
  const unsubscribe = context.store.subscribe(updateProjectListeners);
  updateProjectListeners();
  return () => {
    unsubscribe();
    stopOrganizationListeners();
    stopByProjectId.forEach((stop) => stop());
  };
}
