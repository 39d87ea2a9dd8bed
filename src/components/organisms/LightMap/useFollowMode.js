import { useState } from 'react';

import { useRuntime } from '@context/RuntimeContext';

/**
 * Calls `showPosition(position, {shouldZoomIn})` for each position of the phone, from `startFollowing` until
 * `stopFollowing`. Only the first call zooms in, so that the zoom buttons keep working.
 */
export function useFollowMode(showPosition) {
  const { stores } = useRuntime();
  const [mode, setMode] = useState('off');

  function startFollowing() {
    const { position } = stores.position.getState();
    if (position) showPosition(position, { shouldZoomIn: true });
    setMode(position ? 'following' : 'waiting');
  }

  function handleOwnPosition(position) {
    if (mode === 'waiting') startFollowing();
    if (mode === 'following') showPosition(position, { shouldZoomIn: false });
  }

  return {
    isFollowing: mode !== 'off',
    startFollowing,
    stopFollowing: () => setMode('off'),
    handleOwnPosition,
  };
}
