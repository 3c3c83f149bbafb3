import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/ui';
import { useProject } from '@/hooks/useProject';

export function ProjectMenu({ onClose }: { onClose: () => void }): ReactNode {
  const project = useProject();
  return (
    <MenuSheet
      title={project.customerName}
      subtitle={project.address ?? undefined}
      onClose={onClose}
      actions={[
        {
          title: 'Edit project',
          icon: 'edit-2',
          onPress: () => router.push(`/projects/${project.id}/edit`),
        },
      ]}
    />
  );
}
