/** A device clock that advances with `Date.now()`, fake timers included, and can be set wrong. */
export function createFakeClock() {
  let offsetMs = 0;

  return {
    getTime: () => Date.now() + offsetMs,
    setTime(isoTime) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
  };
}
