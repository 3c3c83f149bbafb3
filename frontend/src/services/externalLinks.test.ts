import { Linking } from 'react-native';

import { openDialer } from './externalLinks';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('sonner-native', () => ({}));

test.each([
  ['(303) 555-0118', 'tel:3035550118'],
  ['+1 303.555.0118', 'tel:+13035550118'],
  ['(+1) 303 555 0118', 'tel:+13035550118'],
  ['303-555-0118 ext. 12', 'tel:3035550118'],
  ['303/555-0118', 'tel:3035550118'],
  ['303-555-0118 / 720-555-0126', 'tel:3035550118'],
  ['303-555-0118/720-555-0126', 'tel:3035550118'],
  // Directional marks, a no-break space and a no-break hyphen, as in a number copied from a contact.
  ['\u202d(303)\u00a0555\u20110118\u202c', 'tel:3035550118'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await openDialer(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
