import { filterProjects, type Project } from '@gablebid/domain';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { ProjectCard } from '@/components/projects/ProjectCard';
import { ActionButton, SectionLabel } from '@/components/ui';

const RECENT_PROJECT_COUNT = 5;

export function RecentProjects({ projects }: { projects: readonly Project[] }): ReactNode {
  const sortedProjects = useMemo(() => filterProjects(projects, '', 'all'), [projects]);
  if (sortedProjects.length === 0) return null;
  return (
    <>
      <SectionLabel title="Recent projects" />
      {sortedProjects.slice(0, RECENT_PROJECT_COUNT).map((project) => (
        <ProjectCard key={project.id} project={project} />
      ))}
      {sortedProjects.length > RECENT_PROJECT_COUNT ? (
        <ActionButton
          label="See all projects"
          variant="text"
          onPress={() => router.navigate('/projects')}
        />
      ) : null}
    </>
  );
}
