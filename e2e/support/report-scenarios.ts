import { randomUUID } from 'node:crypto';

import gallery from '@/dev/fakes/gallery.json';
import type { BugReportSubmission } from '@/shared/api/generated/client';

import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from './long-names';
import { signUpOwner, startTesting } from './scenarios';
import type { TestMember, TestServer } from './test-server';

/** Idris is an active tester of Mara's app, Tide Notes. */
export async function createActiveTest(server: TestServer) {
  const owner = await signUpOwner(server, 'Mara', 'Tide Notes');
  const tester = await signUpOwner(server, 'Idris', 'Pantry Pal');
  return { owner, tester, assignment: await startTesting(server, tester, owner) };
}

/** Both members have a name of the maximum length, and so has the owner's app. */
export async function createLongNameTest(server: TestServer) {
  const owner = await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  const tester = await signUpOwner(server, LONGEST_MEMBER_NAME.replace(/.$/, 'Y'), 'Pantry Pal');
  return { owner, tester, assignment: await startTesting(server, tester, owner) };
}

/** The first `count` screenshots of the simulated phone's gallery. */
export function getGalleryScreenshots(count: number) {
  return gallery.screenshot.slice(0, count);
}

/** Files a bug at the server's current time, from a Pixel 8. */
export async function fileReport(
  server: TestServer,
  tester: TestMember,
  fields: Pick<BugReportSubmission, 'assignmentId' | 'title'> & Partial<BugReportSubmission>,
  screenshotCount = 0,
) {
  const images = await Promise.all(
    getGalleryScreenshots(screenshotCount).map(async ({ uri }) => (await fetch(uri)).blob()),
  );
  return tester.api.createBugReport({
    id: randomUUID(),
    type: 'bug',
    steps: '',
    createdAt: (await server.getNow()).toISOString(),
    deviceModel: 'Pixel 8',
    androidVersion: '14',
    versionCode: 1,
    images,
    ...fields,
  });
}
