import { logSession, signUpOwner, startTesting, type TestOwner } from './scenarios';
import type { TestMember, TestServer } from './test-server';

const TESTER_NAMES =
  'Idris Mara Wen Sofia Tomas Noor Kenji Amara Lucas Freya Omar Hana Diego Ines Yusuf Elif'.split(
    ' ',
  );

/** Signs up `count` members, at most 16, who each own an app. */
export function signUpPartners(server: TestServer, count: number): Promise<TestOwner[]> {
  const names = TESTER_NAMES.slice(0, count);
  return Promise.all(names.map((name) => signUpOwner(server, name, `${name} Journal`)));
}

/** Gives `owner`'s app `count` active testers, at most 16, with today's Session counted. */
export async function addActiveTesters(server: TestServer, owner: TestOwner, count: number) {
  const testers = [];
  for (const partner of await signUpPartners(server, count)) {
    const { id } = await startTesting(server, partner, owner);
    testers.push({ ...partner, assignmentId: id });
  }
  return testers;
}

/** Logs a Session that found the app missing, which flags an active assignment. */
export async function logMissingSession(
  server: TestServer,
  tester: TestMember,
  assignmentId: string,
) {
  await logSession(server, tester, assignmentId, { installed: false });
}
