import { formatRelativeTime, formatTimestamp } from './formatTime';

const NOW = Date.parse('2027-01-07T15:00');

test.each([
  ['2027-01-07T15:00', 'just now'],
  ['2027-01-07T14:55', '5 min ago'],
  ['2027-01-07T12:30', '2 h ago'],
  ['2027-01-06T09:00', 'yesterday'],
  ['2027-01-03T09:00', 'Jan 3'],
  ['2026-12-20T09:00', 'Dec 20, 2026'],
])('formats %s as %p', (time, expected) => {
  expect(formatRelativeTime(Date.parse(time), NOW)).toBe(expected);
});

test('pads the seconds of a timestamp', () => {
  expect(formatTimestamp(68.9)).toBe('1:08');
});
