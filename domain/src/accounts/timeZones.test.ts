import { searchTimeZones } from './timeZones';

test.each([
  ['toronto', ['America/New_York', 'America/Toronto']],
  ['Denver ', ['America/Denver']],
  ['VANCOUVER', ['America/Vancouver']],
  ['são paulo', ['America/Sao_Paulo']],
  ['australia/perth', ['Australia/Perth']],
  ['EST', []],
  ['Springfield', []],
])('a search for %j finds %j', (searchText, expected) => {
  expect(searchTimeZones(searchText)).toEqual(expected);
});
