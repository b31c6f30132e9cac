import type { TestOwner } from './scenarios';
import type { TestServer } from './test-server';

/** Signs in a member of the seed data, with their app. */
export async function signInSeededOwner(server: TestServer, email: string): Promise<TestOwner> {
  const member = await server.signIn(email);
  const [overview] = (await member.api.listOwnApps()).items;
  if (!overview) throw new Error(`${email} has no app.`);
  return { ...member, app: overview.app };
}

/** The id of the tester's latest ended assignment on the owner's app. */
export async function findEndedAssignmentId(tester: TestOwner, owner: TestOwner): Promise<string> {
  const { items } = await tester.api.listAssignments({ scope: 'ended' });
  const assignment = items.find(({ appId }) => appId === owner.app.id);
  if (!assignment) throw new Error(`${tester.email} has no ended assignment on ${owner.app.name}.`);
  return assignment.id;
}
