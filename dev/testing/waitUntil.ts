import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(isDone: () => unknown, timeoutMs = 40_000): Promise<void> {
  const deadlineAt = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadlineAt) {
      throw new Error(`${isDone} was still falsy after ${timeoutMs} ms.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
