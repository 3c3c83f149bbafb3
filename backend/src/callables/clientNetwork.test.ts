import { parseClientNetwork } from './clientNetwork';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2,203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 2001:db8:a:b:1:2:3:4', '2001:db8:a:b::/64'],
  ['2001:db8:a:b::', '2001:db8:a:b::/64'],
  ['2001:db8::1:2:3:4', '2001:db8:0:0::/64'],
  ['2001:db8:0:0:1::', '2001:db8:0:0::/64'],
  [undefined, undefined],
])('parses X-Forwarded-For %j as %j', (forwardedFor, expected) => {
  expect(parseClientNetwork(forwardedFor)).toBe(expected);
});
