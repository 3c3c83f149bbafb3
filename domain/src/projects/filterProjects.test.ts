import { buildProject } from '@gablebid/dev/testing/builders/coreBuilders';

import { filterProjects } from './filterProjects';

const roof = buildProject({
  title: 'Maple roof',
  customerName: 'José O’Neil',
  customerPhone: '(555) 010-0142',
  address: '14 Elm St Apt 2',
  updatedAt: 1,
});
const deck = buildProject({ title: 'Cedar deck', status: 'won', updatedAt: 2 });
const fence = buildProject({ title: 'Old fence', status: 'archived', updatedAt: 3 });
const projects = [roof, deck, fence];

test('lists unarchived projects, newest first', () => {
  expect(filterProjects(projects, '', 'all')).toEqual([deck, roof]);
});

test('filters by status', () => {
  expect(filterProjects(projects, '', 'won')).toEqual([deck]);
});

test.each(['ROOF maple', "jose o'neil", '555-010-0142', '555.010.0142', 'Elm St., #2'])(
  'finds a project by %p',
  (searchText) => {
    expect(filterProjects(projects, searchText, 'all')).toEqual([roof]);
  },
);

test('includes archived projects in a search', () => {
  expect(filterProjects(projects, 'fence', 'all')).toEqual([fence]);
});
