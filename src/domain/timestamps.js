/**
 * Returns whether `timestamp` is at or after `latestTimestamp`, which may be null. Both are in
 * `toISOString` format, which sorts as text. A tie goes to the record that is applied later.
 */
export function isLatest(timestamp, latestTimestamp) {
  return latestTimestamp === null || timestamp >= latestTimestamp;
}
