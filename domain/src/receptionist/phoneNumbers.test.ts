import { findSpokenPhoneNumber, formatPhoneNumber, normalizePhoneNumber } from './phoneNumbers';

const US_NUMBER = '+13035550100';
const UK_NUMBER = '+442079460100';

test.each([
  ['(303) 555-0142', US_NUMBER, '+13035550142'],
  ['13035550142', US_NUMBER, '+13035550142'],
  ['303.555.0142 ext. 4', US_NUMBER, '+13035550142'],
  ['It’s 303 555 0142.', US_NUMBER, '+13035550142'],
  ['5550100142', US_NUMBER, '+15550100142'],
  ['442079460958', US_NUMBER, '+442079460958'],
  ['011442079460958', US_NUMBER, '+442079460958'],
  ['020 7946 0958', UK_NUMBER, '+442079460958'],
  ['+1 303 555 0142', null, '+13035550142'],
])('normalizes "%s" beside %s to %s', (text, homeNumber, expected) => {
  expect(normalizePhoneNumber(text, homeNumber)).toBe(expected);
});

test.each([
  '',
  'anonymous',
  'Restricted',
  '0000000000',
  '+10000000000',
  '+86282452253',
  '+266696687',
  '101',
])('finds no number in "%s"', (text) => {
  expect(normalizePhoneNumber(text, US_NUMBER)).toBeNull();
});

test.each([
  ['+13035550142', '(303) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
])('formats %s as %s for a US business', (number, expected) => {
  expect(formatPhoneNumber(number, US_NUMBER)).toBe(expected);
});

test.each([
  'three oh three five five five zero one four two',
  'Oh, it’s three o three, triple five, uh, oh one four two.',
  'area code 303, 555, 0142',
  'call me after 5 at 303 555 0142',
  '303-555-0142, or my wife at 720-555-0126',
])('finds the number in "%s"', (speech) => {
  expect(findSpokenPhoneNumber(speech, US_NUMBER)).toBe('+13035550142');
});

test.each(['683-4002', '480 555 014', '1180 Aspen Street, Denver, 80202', 'the same number'])(
  'finds no complete number in "%s"',
  (speech) => {
    expect(findSpokenPhoneNumber(speech, US_NUMBER)).toBeNull();
  },
);
