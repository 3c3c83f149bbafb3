import { CALL_PROMPTS } from './callScript';
import { readVerbatimDetails } from './readVerbatimDetails';

function readDetails(exchanges, questions = []) {
  const transcript = exchanges
    .map(([prompt, speech]) => `Receptionist: Thanks. ${prompt}\nCaller: ${speech}`)
    .join('\n');
  return readVerbatimDetails(transcript, questions);
}

test.each([
  ['Yeah, hi, this is Rachel Donovan.', 'Rachel Donovan'],
  ['Hilary Umber', 'Hilary Umber'],
  ['I’d rather not say', null],
  ['Hello?', null],
  ['Emergency', null],
])('reads the name in "%s" as %s', (speech, expected) => {
  expect(readDetails([[CALL_PROMPTS.name, speech]]).callerName).toBe(expected);
});

test.each([
  ['We’re at 12 Oak Street.', '12 Oak Street'],
  ['I’ll tell you later', null],
])('reads the address in "%s" as %s', (speech, expected) => {
  expect(readDetails([[CALL_PROMPTS.address, speech]]).address).toBe(expected);
});

test('takes the later reply to a repeated question, and omits unasked questions', () => {
  const exchanges = [
    ['Do you own it?', 'Pardon?'],
    ['Do you own it?', 'Yes'],
  ];

  expect(readDetails(exchanges, ['Do you own it?', 'How old is it?']).answers).toEqual([
    { question: 'Do you own it?', answer: 'Yes' },
  ]);
});

test('uses the longest part of a voicemail as the need', () => {
  expect(readVerbatimDetails('Hi.\nMy fence blew over.\nBye.', []).need).toBe(
    'My fence blew over.',
  );
});

test('finds no need when the caller gave only a name', () => {
  expect(readDetails([[CALL_PROMPTS.name, 'It’s Ada.']])).toMatchObject({
    callerName: 'Ada',
    need: null,
  });
});
