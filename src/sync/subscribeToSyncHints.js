/**
 * Calls `listener` when the network changes or the app returns to the foreground. These are only hints:
 * a server's answer is the sole proof that it is reachable.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToSyncHints({ connectivity, foreground }, listener) {
  const unsubscribeFunctions = [connectivity.subscribe(listener), foreground.subscribe(listener)];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
