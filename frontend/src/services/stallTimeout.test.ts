import { startStallTimeout } from './stallTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('aborts after a minute without progress', () => {
  const { signal } = startStallTimeout();

  jest.advanceTimersByTime(60_000);

  expect(signal.aborted).toBe(true);
});

test('does not abort while progress is reported', () => {
  const { signal, restartTimeout } = startStallTimeout();

  jest.advanceTimersByTime(50_000);
  restartTimeout();
  jest.advanceTimersByTime(50_000);

  expect(signal.aborted).toBe(false);
});

test('does not abort when overdue timers fire after a suspension', () => {
  const { signal } = startStallTimeout();

  jest.setSystemTime(Date.now() + 600_000);
  jest.runOnlyPendingTimers();

  expect(signal.aborted).toBe(false);
});
