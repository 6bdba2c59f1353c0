import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async () => {},
}));

function runInBackground(task) {
  registerBackgroundTask(task);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test('a task that resolves reports success to the system', async () => {
  expect(await runInBackground(async () => {})).toBe('success');
});

test('a task that rejects reports failure to the system', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  expect(await runInBackground(() => Promise.reject(new Error('Offline')))).toBe('failed');
});
