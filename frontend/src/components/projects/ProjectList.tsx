import {
  filterProjects,
  PROJECT_STATUS_LABELS,
  PROJECT_STATUSES,
  type ProjectStatus,
} from '@gablebid/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import {
  ActionButton,
  buildOptions,
  CardList,
  EmptyView,
  FilterChips,
  LoadingView,
  ScrollContent,
  SearchField,
} from '@/components/ui';
import { useDocuments, useIsLoading } from '@/hooks/useDocuments';

import { ProjectCard } from './ProjectCard';

const STATUS_OPTIONS = buildOptions(['all', ...PROJECT_STATUSES], {
  all: 'All',
  ...PROJECT_STATUS_LABELS,
});

export function ProjectList(): ReactNode {
  const projects = useDocuments('projects');
  const isLoading = useIsLoading('projects');
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<ProjectStatus | 'all'>('all');
  const visibleProjects = useMemo(
    () => filterProjects(projects, searchText, status),
    [projects, searchText, status],
  );

  if (projects.length === 0) {
    return (
      <ScrollContent hasFloatingBar>
        {isLoading ? (
          <LoadingView />
        ) : (
          <EmptyView
            icon="folder-plus"
            title="No projects yet"
            message="A project keeps one job’s photos, measurements, estimate and proposal together."
          >
            <ActionButton
              label="Create a project"
              icon="plus"
              onPress={() => router.push('/projects/new')}
            />
          </EmptyView>
        )}
      </ScrollContent>
    );
  }
  return (
    <CardList
      items={visibleProjects}
      renderCard={(project) => <ProjectCard project={project} />}
      emptyView={
        <EmptyView
          icon="search"
          title="No matching projects"
          message="Try another name, address or status."
        />
      }
    >
      <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
      <FilterChips options={STATUS_OPTIONS} value={status} onSelect={setStatus} />
    </CardList>
  );
}
