import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { registerBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test('defines the task synchronously, under the name that it registers', () => {
  void registerBackgroundTask(async () => true);

  const taskName = jest.mocked(defineTask).mock.lastCall?.[0];
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('work that resolves to %s gives result %i', async (hasSucceeded, expected) => {
  await registerBackgroundTask(async () => hasSucceeded);
  const runTask = jest.mocked(defineTask).mock.lastCall![1];

  expect(await runTask({} as TaskManagerTaskBody)).toBe(expected);
});
