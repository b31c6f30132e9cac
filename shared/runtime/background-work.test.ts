import { startTestRuntime } from '@/dev/testing';

import { runBackgroundWork } from './background-work';
import type { Runtime } from './runtime';

function enqueueInstallCheck({ queue }: Runtime) {
  return queue.enqueue({
    kind: 'installCheck',
    body: { checkedAt: new Date().toISOString(), results: [] },
  });
}

test('a headless start sends what an earlier process queued', async () => {
  const { runtime, phone, server, startRuntime } = await startTestRuntime({
    phone: { isOffline: true },
  });
  await enqueueInstallCheck(runtime);
  await runtime.queue.flush();
  phone.setState({ isOffline: false });

  await runBackgroundWork(await startRuntime(), []);

  expect(server.getRequests('POST /install-checks')).toHaveLength(1);
});

test('sends what a step queued before it resolves', async () => {
  const { runtime } = await startTestRuntime();

  await runBackgroundWork(runtime, [enqueueInstallCheck]);

  expect(runtime.queue.store.getState().items).toEqual([]);
});

test('runs no step when signed out', async () => {
  const { runtime } = await startTestRuntime({ signedOut: true });
  const step = jest.fn();

  await runBackgroundWork(runtime, [step]);

  expect(step).not.toHaveBeenCalled();
});

test('reports a failed step and still runs the next one', async () => {
  const { runtime } = await startTestRuntime();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const nextStep = jest.fn();

  const hasSucceeded = await runBackgroundWork(runtime, [
    () => Promise.reject(new Error()),
    nextStep,
  ]);

  expect(hasSucceeded).toBe(false);
  expect(nextStep).toHaveBeenCalledWith(runtime);
});
