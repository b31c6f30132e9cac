import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'dozen-background-work';

/** Android's shortest interval. It runs the task later when it is saving battery. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call this from the entry file's top level: a headless start loads no route, and
 * expo-task-manager unregisters a task that it finds undefined.
 */
export function registerBackgroundTask(runWork: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await runWork()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
