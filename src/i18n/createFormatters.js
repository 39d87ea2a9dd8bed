import dayjs from 'dayjs';

import { convertFromNm } from '@domain/units';

const METRES_PER_KILOMETRE = 1000;

function createNumberFormatters({ t, language, torqueUnit }) {
  const formatNumber = new Intl.NumberFormat(language, { maximumFractionDigits: 2 }).format;
  const torqueUnitLabel = t(`common:torqueUnit.${torqueUnit}`);
  const formatTorqueValue = (torqueNm) => formatNumber(convertFromNm(torqueNm, torqueUnit));
  return {
    torqueUnitLabel,
    /** "6,000", "40.5" */
    formatNumber,
    /** "15 m", "1.2 km" */
    formatDistance: (metres) =>
      metres < METRES_PER_KILOMETRE
        ? t('map:distance.metres', { value: Math.round(metres) })
        : t('map:distance.kilometres', { value: metres / METRES_PER_KILOMETRE }),
    /** "41", in the user's unit */
    formatTorqueValue,
    /** "41 N·m", in the user's unit */
    formatTorque: (torqueNm) => `${formatTorqueValue(torqueNm)} ${torqueUnitLabel}`,
  };
}

function createDateFormatters({ t, clock }) {
  const formatPattern = (value, name) => dayjs(value).format(t(`common:datePattern.${name}`));
  const formatTime = (value) => formatPattern(value, 'time');

  function formatDay(value) {
    const now = dayjs(clock.getTime());
    if (now.isSame(value, 'day')) return t('common:today');
    if (now.subtract(1, 'day').isSame(value, 'day')) return t('common:yesterday');
    return formatPattern(value, now.isSame(value, 'year') ? 'dayAndMonth' : 'date');
  }

  function formatElapsed(value) {
    const now = dayjs(clock.getTime());
    const unit = ['day', 'hour', 'minute'].find((candidate) => now.diff(value, candidate) >= 1);
    return unit ? t(`common:elapsed.${unit}`, { count: now.diff(value, unit) }) : t('common:elapsed.now');
  }

  return {
    /** "02:14" */
    formatTime,
    /** "6 Jan 2027". A date without a time is read as local, so it never moves. */
    formatDate: (value) => formatPattern(value, 'date'),
    /** "6 Jan 2027, 02:14" */
    formatDateTime: (value) => formatPattern(value, 'dateTime'),
    /** "Today", "Yesterday", "6 Jan", "8 Oct 2026" */
    formatDay,
    /** "Today, 01:52" */
    formatDayAndTime: (value) => `${formatDay(value)}, ${formatTime(value)}`,
    /** "just now", "2 min ago", "3 days ago" */
    formatElapsed,
  };
}

/** Returns the formatters for numbers, torques and dates. Dates are shown in the device's time zone. */
export function createFormatters(options) {
  return { ...createNumberFormatters(options), ...createDateFormatters(options) };
}
