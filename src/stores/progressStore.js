import { createStore } from 'zustand/vanilla';

/**
 * A torque run or an inspection round that has been started and not ended.
 * @typedef {object} Progress
 * @property {string} id
 * @property {string} kind
 * @property {string} airportId
 * @property {string} userId
 * @property {string} startedAt
 * @property {object} setup Never changes, and can be large.
 * @property {object} state Small, and rewritten on each change.
 * @property {{id: string, progressId: string, sequence: number, createdAt: string}[]} steps Oldest first.
 */

export function createProgressStore() {
  return createStore(() => ({ progressById: {} }));
}

/** @returns {Progress | null} */
export function selectProgress({ progressById }, { kind, airportId, userId }) {
  const matchesOwner = (progress) =>
    progress.kind === kind && progress.airportId === airportId && progress.userId === userId;
  return Object.values(progressById).find(matchesOwner) ?? null;
}
