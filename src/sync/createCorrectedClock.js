/** The device's clock, corrected by the server times that responses carry. */
export function createCorrectedClock({ deviceClock, repositories }) {
  let state = { offsetMs: 0, lastServerTime: 0 };

  /** Never earlier than the last server time, even if the device's clock has been reset since. */
  function getTime() {
    return Math.max(deviceClock.getTime() + state.offsetMs, state.lastServerTime);
  }

  /**
   * The server read its clock between `sentAt` and now, which bounds the true offset. Moving only as far as
   * those bounds demand keeps a slow response, or one delivered after a suspension, from skewing the clock.
   */
  function observeServerTime({ serverTime, sentAt }) {
    const minOffsetMs = serverTime - deviceClock.getTime();
    const maxOffsetMs = serverTime - sentAt;
    const offsetMs = Math.max(minOffsetMs, Math.min(state.offsetMs, maxOffsetMs));
    state = { offsetMs, lastServerTime: serverTime };
  }

  async function loadState() {
    state = (await repositories.clock.readValue()) ?? state;
  }

  return {
    getTime,
    getTimestamp: () => new Date(getTime()).toISOString(),
    getOffsetMs: () => state.offsetMs,
    getLastServerTime: () => state.lastServerTime,
    observeServerTime,
    loadState,
    saveState: () => repositories.clock.writeValue(state),
  };
}
