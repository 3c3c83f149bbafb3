import { resolveLeadUrgency, statesEmergency } from './urgency';

test.each([
  'EMERGENCY!',
  'no it’s an emergency',
  'No, emergency',
  'we have no power this is an emergency',
  'I am not kidding, an emergency',
  "it can't wait it's an emergency",
  'It was not an emergency yesterday, but it is an emergency now',
  "I don't have any heat emergency",
  "I wouldn't call if it wasn't an emergency",
  'oh no emergency please',
  "no it can't emergency",
  'the heat is not working emergency',
  "it's not a joke it's an emergency",
  "I can't believe it it's an emergency",
  "I don't know if it's an emergency",
])('"%s" states an emergency', (text) => {
  expect(statesEmergency(text)).toBe(true);
});

test.each([
  'This is urgent',
  'No emergency',
  'it’s not an emergency',
  'It isn’t really an emergency',
  'not, like, a huge emergency',
  'a non-emergency repair',
  "I don't think it's an emergency",
  "I wouldn't call it an emergency",
  "it's not like it's an emergency",
  'not urgent or an emergency',
  "I don't have an emergency",
  "it's not what I'd call an emergency",
  "I don't think this qualifies as an emergency",
  "it's not technically a life or death emergency",
  "it's not, you know, that big of an emergency",
  "it's not an... emergency emergency",
  'far from an emergency',
  'we need the emergency exit repainted',
])('"%s" states no emergency', (text) => {
  expect(statesEmergency(text)).toBe(false);
});

test('ignores the receptionist’s own "emergency"', () => {
  const transcript =
    'Receptionist: We are closed.\nSay emergency if it is one.\nCaller: Just a quote.';

  expect(resolveLeadUrgency({ transcript, isAfterHours: true })).toBe('normal');
});

test.each([
  ['a leak', true, 'urgent', 'normal'],
  ['a leak', false, 'urgent', 'urgent'],
  ['a leak', false, 'low', 'low'],
  ['an emergency', true, 'low', 'urgent'],
  ['an emergency', false, 'low', 'urgent'],
])(
  '"%s" with isAfterHours %s and model urgency %s is %s',
  (transcript, isAfterHours, modelUrgency, expected) => {
    expect(resolveLeadUrgency({ transcript, isAfterHours }, modelUrgency)).toBe(expected);
  },
);
