import { setStoreEntry } from '@stores/setStoreEntry';

import { getRetryDelayMs } from './retryPolicy';

/**
 * Runs background tasks, each identified by a key. A task runs once at a time, a request during a run causes
 * one more run, and a failed task is retried with backoff. Failures go to the sync store, never to the caller.
 */
export function createScheduler({ stores, clock }) {
  const tasks = new Map();
  let isStarted = false;

  function isActive(task) {
    return tasks.get(task.key) === task;
  }

  function publishState(task, { isRunning = false, nextRetryAt = null } = {}) {
    setStoreEntry(stores.sync, 'tasksByKey', task.key, { isRunning, error: task.error, nextRetryAt });
  }

  function scheduleRetry(task) {
    const delayMs = getRetryDelayMs(task.failureCount, task.error);
    task.retryTimer = setTimeout(() => {
      task.isThrottled = false;
      runTask(task.key, task.operation);
    }, delayMs);
    publishState(task, { nextRetryAt: new Date(clock.getTime() + delayMs).toISOString() });
  }

  async function attemptTask(task) {
    task.isRequested = false;
    try {
      await task.operation();
      Object.assign(task, { error: null, failureCount: 0 });
    } catch (error) {
      Object.assign(task, {
        error,
        failureCount: task.failureCount + 1,
        isThrottled: error.retryAfterMs > 0,
      });
    }
  }

  async function drainRequests(task) {
    while (isActive(task) && task.isRequested && !task.isThrottled) await attemptTask(task);
    task.currentRun = null;
    if (!isActive(task)) return;
    if (task.error) scheduleRetry(task);
    else publishState(task);
  }

  /**
   * Requests a run of `operation`. While a `Retry-After` delay lasts, the pending retry serves the request.
   * @returns {Promise<void>} Resolves when the task is no longer running. Never rejects.
   */
  async function runTask(key, operation) {
    if (!isStarted) return;
    if (!tasks.has(key)) tasks.set(key, { key, error: null, failureCount: 0, currentRun: null });
    const task = Object.assign(tasks.get(key), { operation, isRequested: true });

    if (task.currentRun === null && !task.isThrottled) {
      clearTimeout(task.retryTimer);
      // Deferred, so that `currentRun` is set before the operation or a store listener can request a run.
      task.currentRun = Promise.resolve(task).then(drainRequests);
      publishState(task, { isRunning: true });
    }
    await task.currentRun;
  }

  /** Runs the failed tasks whose error satisfies `shouldRetry`, without waiting for their backoff. */
  function retryFailedTasks(shouldRetry = () => true) {
    for (const { key, operation, error, currentRun } of tasks.values()) {
      if (error && currentRun === null && shouldRetry(error)) runTask(key, operation);
    }
  }

  /** Drops a task with its retry and its error. An attempt in progress finishes, but is not repeated. */
  function cancelTask(key) {
    clearTimeout(tasks.get(key)?.retryTimer);
    tasks.delete(key);
    setStoreEntry(stores.sync, 'tasksByKey', key, undefined);
  }

  function start() {
    isStarted = true;
  }

  function stop() {
    isStarted = false;
    [...tasks.keys()].forEach(cancelTask);
  }

  return { runTask, retryFailedTasks, cancelTask, start, stop };
}
