import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from '@context/RuntimeContext';

import { useRuntimeStore } from './useRuntimeStore';

function getStatus({ isGranted, position }) {
  if (isGranted === null) return 'off';
  if (!isGranted) return 'denied';
  return position ? 'ready' : 'searching';
}

/**
 * Returns the phone's position, once `requestPosition` has succeeded anywhere in the app. The location
 * service runs only while the caller's screen is focused. Each new fix renders the caller.
 *
 * @returns {{status: 'off' | 'denied' | 'searching' | 'ready', requestPosition: () => Promise<boolean>,
 *   position: import('@sync/createPositionTracker').OwnPosition | null}}
 */
export function useOwnPosition() {
  const { watchPosition, requestPermission } = useRuntime().position;
  const state = useRuntimeStore('position');
  const { isGranted, position } = state;
  useFocusEffect(useCallback(() => (isGranted ? watchPosition() : undefined), [isGranted, watchPosition]));
  return { status: getStatus(state), position, requestPosition: requestPermission };
}
