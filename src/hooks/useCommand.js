import { useRef, useState } from 'react';

/**
 * Tracks an asynchronous `command` for a screen. `run` never rejects: a failure becomes `error`.
 * A call made while another is in flight is ignored, even within one render.
 */
export function useCommand(command) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await command(...args);
    } catch (commandError) {
      setError(commandError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
