import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDocument } from '@/hooks/useDocuments';
import { useProject } from '@/hooks/useProject';

/** Replaces the screen with a document that the server created, once the listener has delivered it. */
export function useRedirectToDocument(documentId: string | null): void {
  const { id: projectId } = useProject();
  const isCached = useDocument('documents', documentId, projectId) !== undefined;
  useEffect(() => {
    if (isCached) router.replace(`/projects/${projectId}/documents/${documentId}`);
  }, [isCached, projectId, documentId]);
}
