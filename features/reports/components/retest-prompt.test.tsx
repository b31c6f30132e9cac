import { render, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssignment,
  buildBugReport,
  getTimeInHours,
  startTestRuntime,
} from '@/dev/testing';
import type { BugReport } from '@/shared/api';
import { DesignProvider } from '@/shared/components';
import { RuntimeProvider } from '@/shared/runtime';

import { RetestPrompt } from './retest-prompt';

const assignment = buildAssignment();

function buildFixedReport(title: string, isInstalledByReporter: boolean) {
  return buildBugReport(assignment, {
    title,
    status: 'fixed',
    allowedStatuses: ['verified', 'open'],
    fix: { versionCode: 12, fixedAt: getTimeInHours(-1), isInstalledByReporter },
  });
}

async function renderPrompt(appId: string, reports: BugReport[]) {
  const { runtime } = await startTestRuntime({ data: { reports } });
  render(
    <RuntimeProvider runtime={runtime}>
      <DesignProvider>
        <RetestPrompt appId={appId} />
      </DesignProvider>
    </RuntimeProvider>,
  );
  // The providers mount the prompt in the first step, and its query settles in the second.
  await advanceTime(0);
  await advanceTime(100);
}

test('asks first about a fix that the member has installed', async () => {
  await renderPrompt(assignment.appId, [
    buildFixedReport('Slow start', false),
    buildFixedReport('Crash', true),
  ]);

  expect(screen.getByText('Version 12 should fix “Crash”. Does it work now?')).toBeOnTheScreen();
});

test('asks for an update while the member has an older version', async () => {
  await renderPrompt(assignment.appId, [buildFixedReport('Crash', false)]);

  expect(screen.getByText(/Update to try it/)).toBeOnTheScreen();
});

test('ignores fixes in other apps', async () => {
  await renderPrompt('other-app-id', [buildFixedReport('Crash', true)]);

  expect(screen.queryByRole('button')).toBeNull();
});
