import { describeCrash, diagnosticEventSchema } from './diagnostics';

function buildError(message, frameLines) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frameLines].join('\n');
  return error;
}

test('keeps the function names and positions of a Hermes stack', () => {
  const error = buildError('undefined is not a function', [
    '    at LineRow (address at /var/containers/Gablebid.app/main.jsbundle:1:204817)',
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:99)',
  ]);

  expect(describeCrash(error)).toEqual({
    errorName: 'TypeError',
    frames: ['LineRow:1:204817', 'anonymous:1:99'],
  });
});

test('omits a message even when it looks like a stack frame', () => {
  const error = buildError('Cannot parse the note\n at Novak house 9:30:00', []);

  expect(describeCrash(error)).toEqual({ errorName: 'TypeError', frames: [] });
});

test('omits the content of a thrown string', () => {
  expect(describeCrash('Elena Novak')).toEqual({ errorName: 'string', frames: [] });
});

test('refuses an event whose route holds free text', () => {
  const event = { type: 'screen_viewed', occurredAt: 1, route: 'projects?search=Elena Novak' };

  expect(diagnosticEventSchema.safeParse(event).success).toBe(false);
});
