import { EMPTY_PROJECT_SUMMARY, type ProjectFields } from '@gablebid/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ProjectForm } from '@/components/projects/ProjectForm';
import { Screen, TopBar } from '@/components/ui';
import { useMember } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import { createId } from '@/services/createId';
import { buildCreate } from '@/store/writes';

export default function NewProjectRoute(): ReactNode {
  const { orgId, userId } = useMember();
  const { then, mode } = useLocalSearchParams<{ then?: 'capture'; mode?: string }>();
  const write = useWrite();
  const [id] = useState(createId);

  function createProject(fields: ProjectFields): void {
    const now = Date.now();
    const project = {
      ...fields,
      id,
      orgId,
      summary: EMPTY_PROJECT_SUMMARY,
      createdBy: userId,
      createdAt: now,
      updatedAt: now,
    };
    write(`Create ${project.title}`, [buildCreate('projects', project)]);
    if (then === 'capture') {
      router.dismissTo({ pathname: '/capture', params: { projectId: id, mode } });
    } else router.replace(`/projects/${id}`);
  }

  return (
    <Screen>
      <TopBar title="New project" />
      <ProjectForm onSubmit={createProject} />
    </Screen>
  );
}
