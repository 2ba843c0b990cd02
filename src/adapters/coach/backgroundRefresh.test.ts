import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runDefinedTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: 'event', taskName } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
});

it('registers the task that it defined on creation', async () => {
  const backgroundRefresh = createBackgroundRefresh();
  const [taskName] = jest.mocked(defineTask).mock.lastCall!;

  await backgroundRefresh.scheduleRefreshes();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 120 });
});

it('keeps a task that launched the app running until the services have refreshed', async () => {
  const events: string[] = [];
  const backgroundRefresh = createBackgroundRefresh();
  void runDefinedTask().then((result) => events.push(`task ended with ${result}`));
  await jest.advanceTimersByTimeAsync(3000);

  backgroundRefresh.subscribe(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    events.push('refreshed');
  });
  await jest.advanceTimersByTimeAsync(1000);

  expect(events).toEqual(['refreshed', `task ended with ${BackgroundTaskResult.Success}`]);
});

it('reports a failure when the services never subscribe', async () => {
  createBackgroundRefresh();

  const result = runDefinedTask();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(await result).toBe(BackgroundTaskResult.Failed);
});

it('reports a failure when the refresh rejects', async () => {
  createBackgroundRefresh().subscribe(() => Promise.reject(new Error('database is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
