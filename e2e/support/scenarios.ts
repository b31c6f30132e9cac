import { randomUUID } from 'node:crypto';

import { PLAY_INSTALLER } from '@/dev/fakes/phone-state';
import type {
  App,
  AppRegistration,
  Assignment,
  SessionReport,
} from '@/shared/api/generated/client';

import type { TestMember, TestServer } from './test-server';

export interface TestOwner extends TestMember {
  app: App;
}

/** A member with one recruiting app, whose package id derives from `appName`. */
export async function signUpOwner(
  server: TestServer,
  displayName: string,
  appName: string,
  registration?: Partial<AppRegistration>,
): Promise<TestOwner> {
  const member = await server.signUp(displayName);
  const app = await member.api.createApp({
    name: appName,
    packageId: `com.example.${appName.toLowerCase().replace(/[^a-z0-9]/g, '')}`,
    groupConfirmed: true,
    ...registration,
  });
  return { ...member, app };
}

/** The tester's open assignment on `app`. */
export async function findAssignment(tester: TestMember, app: App): Promise<Assignment> {
  const { items } = await tester.api.listAssignments({ scope: 'open', limit: 100 });
  const assignment = items.find(({ appId }) => appId === app.id);
  if (!assignment) throw new Error(`${tester.email} has no open assignment on ${app.name}.`);
  return assignment;
}

/** Proposes and accepts, which leaves both members with a `pending_optin` assignment. */
export async function completeHandshake(proposer: TestOwner, recipient: TestOwner) {
  const { id } = await proposer.api.proposeHandshake({
    fromAppId: proposer.app.id,
    toAppId: recipient.app.id,
  });
  return recipient.api.acceptHandshake(id);
}

/** Logs a Session at the server's current time, with the app installed from Play. */
export async function logSession(
  server: TestServer,
  tester: TestMember,
  assignmentId: string,
  overrides?: Partial<SessionReport>,
) {
  return tester.api.recordSession({
    id: randomUUID(),
    assignmentId,
    openedAt: (await server.getNow()).toISOString(),
    timeZone: 'UTC',
    installed: true,
    installerPackageName: PLAY_INSTALLER,
    versionCode: 1,
    ...overrides,
  });
}

/** Makes `tester` an active tester of `owner`'s app, with today's Session counted. */
export async function startTesting(server: TestServer, tester: TestOwner, owner: TestOwner) {
  await completeHandshake(tester, owner);
  const { id } = await findAssignment(tester, owner.app);
  await tester.api.confirmOptIn(id);
  await logSession(server, tester, id);
  return tester.api.getAssignment(id);
}
