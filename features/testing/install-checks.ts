import type { Assignment, InstallCheckResult } from '@/shared/api';
import { meQuery, type Runtime } from '@/shared/runtime';
import type { InstalledCheck } from '@/shared/services';

import { fetchOpenAssignments } from './queries';

/** An `unknown` status yields no result. */
async function checkAssignments(installedCheck: InstalledCheck, assignments: Assignment[]) {
  const results: InstallCheckResult[] = [];
  for (const { id, app } of assignments) {
    const { status } = await installedCheck.check(app.packageId);
    if (status !== 'unknown') results.push({ assignmentId: id, installed: status === 'installed' });
  }
  return results;
}

/**
 * Checks the package of each open assignment and queues the results, which replace unsent earlier
 * ones. Does nothing without consent. Works from the cache, and rejects offline if that is empty.
 */
export async function queueInstallChecks({ queryClient, queue, serverClock, services }: Runtime) {
  const member = await queryClient.ensureQueryData(meQuery);
  if (!member.installCheckConsent) return;

  const assignments = await fetchOpenAssignments(queryClient);
  const checkedAt = serverClock.now().toISOString();
  const results = await checkAssignments(services.installedCheck, assignments);
  if (results.length === 0) return;

  const { sequence } = await queue.enqueue({ kind: 'installCheck', body: { checkedAt, results } });
  const earlierChecks = queue.store
    .getState()
    .items.filter((item) => item.kind === 'installCheck' && item.sequence < sequence);
  await Promise.all(earlierChecks.map((item) => queue.discard(item.id)));
}
