/** Runs each test of the file on fake timers that start at local noon, far from midnight and a clock change. */
export function installFixedClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 20, 12) }));
  afterEach(() => jest.useRealTimers());
}
