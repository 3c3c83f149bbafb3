import { buildTestLead } from '@gablebid/dev/testing/builders/leadBuilders';

import { filterLeads } from './filterLeads';

const LEADS = [
  { id: 'oldUrgent', urgency: 'urgent', callerName: 'José O’Neil' },
  { id: 'olderNew', callerNumber: '+442079460958' },
  { id: 'newerNew', callerNumber: '+17205550126' },
  { id: 'contacted', status: 'contacted' },
  { id: 'closedUrgent', status: 'closed', urgency: 'urgent' },
  { id: 'converted', status: 'converted' },
  { id: 'spam', status: 'spam', need: 'Warranty offer' },
].map((fields, index) => buildTestLead({ ...fields, receivedAt: index }));

function listIds(status, searchText) {
  return filterLeads(LEADS, status, searchText).map(({ id }) => id);
}

test('lists urgent and new leads first, without spam', () => {
  expect(listIds('all')).toEqual([
    'oldUrgent',
    'newerNew',
    'olderNew',
    'contacted',
    'converted',
    'closedUrgent',
  ]);
});

test('filters by status', () => {
  expect(listIds('spam')).toEqual(['spam']);
});

test.each([
  ["jose o'neil", 'oldUrgent'],
  ['O’Neil, José', 'oldUrgent'],
  ['(720) 555-0126', 'newerNew'],
  ['020 7946', 'olderNew'],
  ['warranty', 'spam'],
])('finds a lead by "%s"', (searchText, expectedId) => {
  expect(listIds('all', searchText)).toEqual([expectedId]);
});
