import dayjs from 'dayjs';

/**
 * @param {import('@services/api/types').Light} light
 * @returns {'pass' | 'fail' | 'no_data' | 'no_minimum'}
 */
export function getPhotometricResult({ lastIntensityCd, photometricMinCd }) {
  if (lastIntensityCd === null) return 'no_data';
  if (photometricMinCd === null) return 'no_minimum';
  return lastIntensityCd >= photometricMinCd ? 'pass' : 'fail';
}

/**
 * Returns whether the reading predates the installed unit. A reading has no time of day, and a failed one
 * is the usual reason for a replacement, so a reading from the day of the replacement counts as earlier.
 */
export function isReadingFromPreviousUnit({ lastIntensityCd, photometricDate, lastReplacedAt }) {
  if (lastIntensityCd === null || lastReplacedAt === null) return false;
  return photometricDate === null || !dayjs(photometricDate).isAfter(lastReplacedAt);
}
