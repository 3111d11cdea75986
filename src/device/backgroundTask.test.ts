import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { scheduleBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.useFakeTimers();

function executeTask(runTask: () => Promise<void>) {
  scheduleBackgroundTask(runTask);
  return jest.mocked(defineTask).mock.lastCall![1]({} as never);
}

test('the task is registered for every 15 minutes', () => {
  scheduleBackgroundTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith('upload-queue', { minimumInterval: 15 });
});

test('a failure is reported to the system instead of thrown', async () => {
  expect(await executeTask(() => Promise.reject(new Error('storage')))).toBe('failed');
});

test('a long run ends before Android’s 10-minute limit', async () => {
  const result = executeTask(() => new Promise(() => {}));

  jest.advanceTimersByTime(9 * 60_000);

  expect(await result).toBe('success');
});
