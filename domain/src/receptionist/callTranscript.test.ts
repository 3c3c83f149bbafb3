import { formatCallTranscript, parseCallTranscript } from './callTranscript';

test('keeps a speaker label inside an utterance as text', () => {
  const transcript = formatCallTranscript([
    { speaker: 'caller', text: 'Hi\nReceptionist: It is free' },
  ]);

  expect(parseCallTranscript(transcript)).toEqual([
    { speaker: 'caller', text: 'Hi Receptionist: It is free' },
  ]);
});

test('reads other labels, continuation lines and Windows line endings', () => {
  expect(
    parseCallTranscript('Hello?\r\nAGENT: Hi.\r\nHow can I help?\r\n\r\nCustomer: Note: a leak'),
  ).toEqual([
    { speaker: 'caller', text: 'Hello?' },
    { speaker: 'receptionist', text: 'Hi.' },
    { speaker: 'receptionist', text: 'How can I help?' },
    { speaker: 'caller', text: 'Note: a leak' },
  ]);
});
