import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 800;

/**
 * Returns true for a moment after the screen appears or `contentKey` changes. A tap that bounces must not
 * land on content that the engineer has not seen.
 */
export function useTapGuard(contentKey) {
  const key = useIsFocused() ? contentKey : null;
  const [settledKey, setSettledKey] = useState(undefined);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(key), GUARD_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      setSettledKey(undefined);
    };
  }, [key]);
  return settledKey !== key;
}
