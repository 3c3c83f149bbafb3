import { credentialsSchema, newCredentialsSchema, signInCodeSchema } from './signIn';

test.each([
  '048213',
  ' 048 213\n',
  '048-213',
  '0 4 8 2 1 3',
  '０４８２１３',
  'Your Gablebid code is 048213. It works once, for the next 10 minutes.',
])('reads the code from %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('048213');
});

test.each(['', '04821', '0482135', 'abcdef'])('refuses %j as a code', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false);
});

test('normalizes the address and leaves the password as typed', () => {
  expect(credentialsSchema.parse({ email: ' Dana@Example.COM ', password: ' Secret ' })).toEqual({
    email: 'dana@example.com',
    password: ' Secret ',
  });
});

test('refuses a new password of seven characters', () => {
  const { error } = newCredentialsSchema.safeParse({
    email: 'dana@example.com',
    password: '1234567',
  });

  expect(error.issues[0].message).toBe('Use at least 8 characters.');
});
