import { getInitials } from './member';

test.each([
  ['Mary Ann Smith', 'MS'],
  ['Bob "Red" Ames', 'BA'],
  ['álvaro 🔨', 'Á'],
])('the initials of %s are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
