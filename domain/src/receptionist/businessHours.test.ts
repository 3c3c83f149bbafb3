import { buildDailyHours } from '@gablebid/dev/testing/builders/leadBuilders';

import {
  ALL_DAY_RANGE,
  DEFAULT_OPEN_RANGE,
  formatOpenRange,
  isWithinBusinessHours,
} from './businessHours';

const CLOSED_WEEK = buildDailyHours(null);
const OVERNIGHT_RANGE = { openMinute: 22 * 60, closeMinute: 6 * 60 };

function isOpenAt(hours, isoTime, timeZone = 'America/Los_Angeles') {
  return isWithinBusinessHours({ ...CLOSED_WEEK, ...hours }, Date.parse(isoTime), timeZone);
}

test.each([
  ['2027-01-07T15:59Z', false],
  ['2027-01-07T16:00Z', true],
  ['2027-01-08T00:30Z', true],
  ['2027-01-08T01:00Z', false],
  ['2027-01-08T18:00Z', false],
])('%s is within Thursday 8–17 in Los Angeles: %s', (isoTime, expected) => {
  expect(isOpenAt({ thursday: DEFAULT_OPEN_RANGE }, isoTime)).toBe(expected);
});

test.each([
  ['2027-03-07T15:30Z', false],
  ['2027-03-14T15:30Z', true],
  ['2027-10-31T15:30Z', true],
  ['2027-11-07T15:30Z', false],
])('follows daylight saving time on Sunday %s', (isoTime, expected) => {
  expect(isOpenAt({ sunday: DEFAULT_OPEN_RANGE }, isoTime)).toBe(expected);
});

test.each([
  ['2027-01-10T05:00Z', false],
  ['2027-01-10T22:00Z', true],
  ['2027-01-11T00:00Z', true],
  ['2027-01-11T05:59Z', true],
  ['2027-01-11T06:00Z', false],
])('continues an overnight range from Sunday into Monday at %s', (isoTime, expected) => {
  expect(isOpenAt({ sunday: OVERNIGHT_RANGE }, isoTime, 'UTC')).toBe(expected);
});

test.each([
  ['2027-01-06T18:29Z', false],
  ['2027-01-06T18:30Z', true],
  ['2027-01-07T18:29Z', true],
  ['2027-01-07T18:30Z', false],
])('covers exactly one local day in a half-hour zone at %s', (isoTime, expected) => {
  expect(isOpenAt({ thursday: ALL_DAY_RANGE }, isoTime, 'Asia/Kolkata')).toBe(expected);
});

test.each([
  [null, 'Closed'],
  [ALL_DAY_RANGE, 'Open 24 hours'],
  [{ openMinute: 750, closeMinute: 0 }, '12:30 PM – 12:00 AM'],
  [OVERNIGHT_RANGE, '10:00 PM – 6:00 AM next day'],
])('formats %j as "%s"', (range, expected) => {
  expect(formatOpenRange(range)).toBe(expected);
});
