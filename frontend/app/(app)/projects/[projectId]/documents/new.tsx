import type { ReactNode } from 'react';

import { NewDocumentForm } from '@/components/documents/create/NewDocumentForm';
import { Screen, TopBar } from '@/components/ui';
import { useProject } from '@/hooks/useProject';

export default function NewDocumentRoute(): ReactNode {
  const project = useProject();
  return (
    <Screen>
      <TopBar title="New document" subtitle={project.title} />
      <NewDocumentForm />
    </Screen>
  );
}
