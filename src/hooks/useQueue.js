import { useMemo } from 'react';

import { describeQueue } from '@stores/describeQueue';

import { useRuntimeStore } from './useRuntimeStore';

/** @returns {import('@stores/describeQueue').QueueDescription} */
export function useQueue() {
  const queueState = useRuntimeStore('queue');
  const sessions = useRuntimeStore('session', (state) => state.sessions);
  return useMemo(() => describeQueue(queueState, sessions), [queueState, sessions]);
}
