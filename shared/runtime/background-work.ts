import type { Runtime } from './runtime';

/** Runs without screens, and only while a member is signed in. */
export type BackgroundStep = (runtime: Runtime) => Promise<unknown>;

/**
 * Sends the queue, runs `steps` in order, and sends what they queued.
 * A step that rejects does not stop the later ones. Resolves to whether all of them succeeded.
 */
export async function runBackgroundWork(runtime: Runtime, steps: BackgroundStep[]) {
  await runtime.restored;
  await runtime.queue.flush();

  let hasSucceeded = true;
  for (const step of steps) {
    // Any request can end the auth session with a 401.
    if (!runtime.auth.store.getState().session) break;
    try {
      await step(runtime);
    } catch (error) {
      console.warn(`Background step ${step.name} failed:`, String(error));
      hasSucceeded = false;
    }
  }

  await runtime.queue.flush();
  return hasSucceeded;
}
