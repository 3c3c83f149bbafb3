import { deburr, orderBy } from 'es-toolkit';

import type { Project, ProjectStatus } from './project';

function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’().,#+-]/g, '');
}

function buildSearchText({
  title,
  customerName,
  address,
  customerEmail,
  customerPhone,
}: Project): string {
  return normalizeText(
    [title, customerName, address, customerEmail, customerPhone?.replace(/\D/g, '')].join(' '),
  );
}

/** Returns the matching projects, most recently updated first. `all` hides archived ones until a search. */
export function filterProjects(
  projects: readonly Project[],
  searchText: string,
  status: ProjectStatus | 'all',
): Project[] {
  const terms = normalizeText(searchText).split(/\s+/).filter(Boolean);
  const hasStatus = (project: Project): boolean =>
    status === 'all'
      ? project.status !== 'archived' || terms.length > 0
      : project.status === status;
  const hasTerms = (project: Project): boolean =>
    terms.every((term) => buildSearchText(project).includes(term));
  return orderBy(projects.filter(hasStatus).filter(hasTerms), ['updatedAt'], ['desc']);
}
