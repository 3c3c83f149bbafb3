import { randomUUID } from 'node:crypto';

import { createProjectContext } from '@gablebid/dev/testing/backend/backendContext';
import { AppError, LIMITS } from '@gablebid/domain';

import { AI_REQUEST_TIMEOUT_MS, runAiRequest } from './runAiRequest';

async function setUpRequest(options = {}) {
  const context = await createProjectContext(options);
  const input = { requestId: randomUUID(), projectId: context.project.id };
  return {
    context,
    input,
    run: (handle = succeed) => runAiRequest(context, 'testCallable', input, handle),
    readRequest: async () => (await context.db.doc(`aiRequests/${input.requestId}`).get()).data(),
  };
}

async function succeed() {
  return async () => 'result-1';
}

test('records the result of a finished request', async () => {
  const { run, readRequest } = await setUpRequest();

  await run();

  expect(await readRequest()).toMatchObject({ state: 'done', resultId: 'result-1' });
});

test('runs the handler once for a repeated request id', async () => {
  const { run } = await setUpRequest();
  const handle = jest.fn(succeed);

  await Promise.all([run(handle), run(handle)]);

  expect(handle).toHaveBeenCalledTimes(1);
});

test('records the error code of a failed request', async () => {
  const { run, readRequest } = await setUpRequest();

  await expect(
    run(() => Promise.reject(new AppError('model_unavailable', 'HTTP 503'))),
  ).rejects.toThrow();

  expect(await readRequest()).toMatchObject({ state: 'failed', errorCode: 'model_unavailable' });
});

test.each(['past_due', 'canceled'])('refuses planStatus %s', async (planStatus) => {
  const { run } = await setUpRequest({ organization: { planStatus } });

  await expect(run()).rejects.toMatchObject({ errorCode: 'plan_inactive' });
});

test("refuses another organization's project", async () => {
  const { input } = await setUpRequest();
  const otherContext = await createProjectContext();

  await expect(runAiRequest(otherContext, 'testCallable', input, succeed)).rejects.toMatchObject({
    errorCode: 'not_found',
  });
});

test("refuses a request over the limit of the organization's local day", async () => {
  const { context, run } = await setUpRequest({
    organization: { planStatus: 'trial', timeZone: 'America/Los_Angeles' },
    getNow: () => Date.parse('2027-01-08T00:30Z'),
  });
  await context.db
    .doc(`aiUsage/${context.member.orgId}_2027-01-07`)
    .set({ requestCount: LIMITS.dailyAiRequestCount.trial });

  await expect(run()).rejects.toMatchObject({ errorCode: 'daily_limit_reached' });
});

test('discards a result that arrives after the deadline', async () => {
  let now = 0;
  const { run } = await setUpRequest({ getNow: () => now });

  const result = run(async () => {
    now += AI_REQUEST_TIMEOUT_MS + 1;
    return succeed();
  });

  await expect(result).rejects.toMatchObject({ errorCode: 'ai_timeout' });
});

test('discards the result when the project was deleted meanwhile', async () => {
  const { context, run } = await setUpRequest();

  const result = run(async () => {
    await context.db.doc(`projects/${context.project.id}`).delete();
    return succeed();
  });

  await expect(result).rejects.toMatchObject({ errorCode: 'not_found' });
});
