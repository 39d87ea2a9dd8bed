import { advanceTime } from '@dev/testing/createSyncFixture';
import { createSyncStore } from '@stores/syncStore';

import { createScheduler } from './createScheduler';

let scheduler, syncStore, attemptTimes;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  syncStore = createSyncStore();
  attemptTimes = [];
  scheduler = createScheduler({ stores: { sync: syncStore }, clock: { getTime: () => Date.now() } });
  scheduler.start();
});

async function runFailingOperation() {
  attemptTimes.push(Date.now());
  throw new Error('Injected failure');
}

async function runSlowOperation() {
  attemptTimes.push(Date.now());
  await new Promise((resolve) => setTimeout(resolve, 1_000));
}

test('retries after 5 s, 15 s, 60 s and then every 5 min', async () => {
  await scheduler.runTask('task', runFailingOperation);
  await advanceTime(700_000);
  expect(attemptTimes).toEqual([0, 5_000, 20_000, 80_000, 380_000, 680_000]);
});

test('publishes the error and the time of the retry', async () => {
  await scheduler.runTask('task', runFailingOperation);
  expect(syncStore.getState().tasksByKey).toEqual({
    task: { isRunning: false, error: new Error('Injected failure'), nextRetryAt: '1970-01-01T00:00:05.000Z' },
  });
});

test('a success resets the backoff', async () => {
  await scheduler.runTask('task', runFailingOperation);
  await scheduler.runTask('task', async () => {});
  await scheduler.runTask('task', runFailingOperation);
  await advanceTime(5_000);
  expect(attemptTimes).toEqual([0, 0, 5_000]);
});

test('requests during a run cause exactly one more run', async () => {
  scheduler.runTask('task', runSlowOperation);
  await advanceTime(100);
  scheduler.runTask('task', runSlowOperation);
  scheduler.runTask('task', runSlowOperation);
  await advanceTime(10_000);
  expect(attemptTimes).toEqual([0, 1_000]);
});

test('tasks with different keys run concurrently', async () => {
  scheduler.runTask('first', runSlowOperation);
  scheduler.runTask('second', runSlowOperation);
  await advanceTime(10_000);
  expect(attemptTimes).toEqual([0, 0]);
});

test('stopping cancels the retries and refuses new runs', async () => {
  await scheduler.runTask('task', runFailingOperation);
  scheduler.stop();
  await scheduler.runTask('task', runFailingOperation);
  await advanceTime(700_000);
  expect(attemptTimes).toEqual([0]);
});
