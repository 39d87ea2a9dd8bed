/** @typedef {'Nm' | 'lbfFt' | 'lbfIn'} TorqueUnit */

const NM_PER_LBF_FT = 1.3558179483314004;
const NM_PER_UNIT = { Nm: 1, lbfFt: NM_PER_LBF_FT, lbfIn: NM_PER_LBF_FT / 12 };
const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

export const TORQUE_UNITS = Object.keys(NM_PER_UNIT);

/** Converts a stored torque to `unit`, unrounded. */
export function convertFromNm(torqueNm, unit) {
  return torqueNm / NM_PER_UNIT[unit];
}

/** Converts `value` in `unit` to N·m, rounded to the stored precision of 0.001. */
export function convertToNm(value, unit) {
  return Number((value * NM_PER_UNIT[unit]).toFixed(3));
}

/** Returns the shortest decimal text in `unit` that converts back to `torqueNm`. */
export function formatTorqueInput(torqueNm, unit) {
  const candidates = [0, 1, 2, 3, 4].map((digitCount) => convertFromNm(torqueNm, unit).toFixed(digitCount));
  return candidates.find((text) => convertToNm(Number(text), unit) === torqueNm);
}

/** Parses a number with a decimal point or comma. Returns null for any other `text`. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  const value = Number(trimmedText.replace(',', '.'));
  return DECIMAL_PATTERN.test(trimmedText) && Number.isFinite(value) ? value : null;
}
