import { signUpOwner, startTesting, type TestOwner } from './scenarios';
import type { TestServer } from './test-server';

export function proposeHandshake(proposer: TestOwner, recipient: TestOwner) {
  return proposer.api.proposeHandshake({ fromAppId: proposer.app.id, toAppId: recipient.app.id });
}

/** A tester leaves `owner`'s app, which offers the vacancy to the best-ranked other members. */
export async function openReplacementRequest(server: TestServer, owner: TestOwner): Promise<void> {
  const tester = await signUpOwner(server, 'Lena', 'Bird Count');
  const assignment = await startTesting(server, tester, owner);
  await tester.api.leaveAssignment(assignment.id);
}
