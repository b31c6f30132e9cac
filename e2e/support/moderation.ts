import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { signUpOwner, startTesting } from './scenarios';
import type { TestMember, TestServer } from './test-server';

export async function signUpModerator(server: TestServer): Promise<TestMember> {
  const moderator = await server.signUp('Morgan');
  await server.grantModerator(moderator.email);
  return moderator;
}

/** Omar actively tests Wen's app, and has filed an empty report about it. */
export async function createReportedTest(server: TestServer) {
  const owner = await signUpOwner(server, 'Wen', 'Chord Drill');
  const tester = await signUpOwner(server, 'Omar', 'Dice Tower');
  const assignment = await startTesting(server, tester, owner);
  const report = await tester.api.createBugReport({
    id: randomUUID(),
    assignmentId: assignment.id,
    type: 'bug',
    title: 'test',
    steps: 'asdf',
    createdAt: (await server.getNow()).toISOString(),
  });
  return { owner, tester, assignment, report };
}

export async function reportMissingApp(
  server: TestServer,
  tester: TestMember,
  assignmentId: string,
) {
  await tester.api.recordInstallChecks({
    checkedAt: (await server.getNow()).toISOString(),
    results: [{ assignmentId, installed: false }],
  });
}

/** Picks a preset in the open action sheet and confirms it. */
export async function confirmAction(page: Page, reason: string, buttonName: string) {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}
