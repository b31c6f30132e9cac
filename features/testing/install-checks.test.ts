import { backgroundSteps } from '@/background-steps';
import { buildAppSummary, buildAssignment, startTestRuntime } from '@/dev/testing';
import type { InstallCheckReport } from '@/shared/api';
import { runBackgroundWork } from '@/shared/runtime';

import { queueInstallChecks } from './install-checks';

test('the background task reports installed and missing apps, and omits unknown ones', async () => {
  const installed = buildAssignment();
  const missing = buildAssignment({ app: buildAppSummary({ packageId: 'app.missing' }) });
  const unknown = buildAssignment({ app: buildAppSummary({ packageId: 'app.unknown' }) });
  const { runtime, server } = await startTestRuntime({
    data: { assignments: [installed, missing, unknown] },
    phone: {
      packages: { 'app.missing': { status: 'missing' }, 'app.unknown': { status: 'unknown' } },
    },
  });

  await runBackgroundWork(runtime, backgroundSteps);

  const [request] = server.getRequests<InstallCheckReport>('POST /install-checks');
  expect(request?.body.results).toEqual([
    { assignmentId: installed.id, installed: true },
    { assignmentId: missing.id, installed: false },
  ]);
});

test('the background task sends no Session', async () => {
  const { runtime, server } = await startTestRuntime({
    data: { assignments: [buildAssignment()] },
  });

  await runBackgroundWork(runtime, backgroundSteps);

  expect(server.getRequests('POST /sessions')).toEqual([]);
});

test('checks no package without consent', async () => {
  const installedCheck = { check: jest.fn(), launch: jest.fn() };
  const { runtime } = await startTestRuntime({
    member: { installCheckConsent: false },
    data: { assignments: [buildAssignment()] },
    services: { installedCheck },
  });

  await queueInstallChecks(runtime);

  expect(installedCheck.check).not.toHaveBeenCalled();
});

test('keeps only the latest check while offline', async () => {
  const { runtime, phone } = await startTestRuntime({ data: { assignments: [buildAssignment()] } });
  await queueInstallChecks(runtime);
  await runtime.queue.flush();
  phone.setState({ isOffline: true });

  await queueInstallChecks(runtime);
  phone.setState({ defaultInstallStatus: { status: 'missing' } });
  await queueInstallChecks(runtime);

  expect(runtime.queue.store.getState().items).toMatchObject([
    { kind: 'installCheck', body: { results: [{ installed: false }] } },
  ]);
});
