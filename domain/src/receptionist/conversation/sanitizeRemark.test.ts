import { sanitizeRemark } from './sanitizeRemark';

test.each([
  'Thanks, José.',
  'I’m sorry to hear that. Yes, we do gutters!',
  'The team can confirm that.',
])('allows "%s"', (remark) => {
  expect(sanitizeRemark(remark)).toBe(remark);
});

test.each([
  'That runs about $400.',
  'Usually twelve hundred or so.',
  'Inspections are free.',
  'Someone can come on Tuesday.',
  'We’ll take care of it.',
  'A technician is on the way.',
  'Dana calls back within the hour.',
])('drops the price or promise "%s"', (remark) => {
  expect(sanitizeRemark(remark)).toBeNull();
});

test.each([
  null,
  ' ',
  'What is your card number?',
  '<speak>Hi.</speak>',
  'Visit example.com.',
  'About ５００.',
  'Thanks. '.repeat(30),
])('drops %j', (remark) => {
  expect(sanitizeRemark(remark)).toBeNull();
});
