import { createStore } from 'zustand/vanilla';

/** @typedef {{isRunning: boolean, error: Error | null, nextRetryAt: string | null}} TaskState */

/** Holds a TaskState for each scheduled task, and whether each server answered its latest request. */
export function createSyncStore() {
  return createStore(() => ({ tasksByKey: {}, isReachableByServerUrl: {} }));
}

export function getDownloadTaskKey(airportId) {
  return `download/${airportId}`;
}

export function selectDownloadError({ tasksByKey }, airportId) {
  return tasksByKey[getDownloadTaskKey(airportId)]?.error ?? null;
}
