import { filterProjects, formatCount } from '@gablebid/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import {
  ActionButton,
  AppText,
  EmptyView,
  Icon,
  ListRow,
  RowGroup,
  SearchField,
} from '@/components/ui';
import { useDocuments } from '@/hooks/useDocuments';

import type { CaptureMode } from './captureModes';

const MAX_ROW_COUNT = 6;

interface ProjectChooserProps {
  mode: CaptureMode;
  selectedProjectId?: string;
  onChosen?: () => void;
}

/** Sets the project of the capture screen to a recent, a searched or a new one. */
export function ProjectChooser({
  mode,
  selectedProjectId,
  onChosen,
}: ProjectChooserProps): ReactNode {
  const projects = useDocuments('projects');
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => filterProjects(projects, searchText, 'all'),
    [projects, searchText],
  );
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  const newProjectButton = (
    <ActionButton
      label="New project"
      icon="plus"
      onPress={() => {
        onChosen?.();
        router.push({ pathname: '/projects/new', params: { then: 'capture', mode } });
      }}
    />
  );
  if (projects.length === 0) {
    return (
      <EmptyView
        icon="folder-plus"
        title="No projects yet"
        message="Photos, notes and measurements are kept in a project. Create one to start."
      >
        {newProjectButton}
      </EmptyView>
    );
  }
  return (
    <>
      <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
      <RowGroup>
        {matches.length === 0 ? (
          <ListRow title="No matching projects" subtitle="Try another name or address." />
        ) : null}
        {matches.slice(0, MAX_ROW_COUNT).map(({ id, title, customerName, address }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={address ?? customerName}
            trailing={id === selectedProjectId ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              onChosen?.();
              router.setParams({ projectId: id });
            }}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 ? (
        <AppText variant="small" color="textMuted">
          Search to find {formatCount(hiddenCount, 'older project')}.
        </AppText>
      ) : null}
      {newProjectButton}
    </>
  );
}
