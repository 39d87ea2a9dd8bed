import { useEffect, useReducer } from 'react';

/** Renders the component every `intervalMs`, for a text that depends on the current time. */
export function usePeriodicRender(intervalMs) {
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
}
