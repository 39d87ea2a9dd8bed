import { getStartOfDay } from './map/viewDates';

export const HISTORY_CATEGORIES = ['all', 'faults', 'torques', 'inspections'];

/** A number is a count of calendar days that ends today. */
export const HISTORY_PERIODS = [1, 7, 30, 90, 365, 'all', 'custom'];

/** `customDays` is the DayRange of the 'custom' period. */
export const DEFAULT_HISTORY_FILTERS = {
  category: 'all',
  period: 7,
  customDays: null,
  circuitId: null,
  userId: null,
  searchText: '',
};

export const CLEARED_HISTORY_FILTERS = { ...DEFAULT_HISTORY_FILTERS, period: 'all' };

/** @typedef {{firstDay: string, lastDay: string}} DayRange Local midnights. Both days are included. */

/** @returns {DayRange | null} Null for the period 'all'. */
export function getDayRange({ period, customDays }, time) {
  if (period === 'all') return null;
  if (period === 'custom') return customDays;
  return { firstDay: getStartOfDay(time, period - 1), lastDay: getStartOfDay(time) };
}

/** The 'custom' period starts as the days that were selected before. */
export function selectPeriod(filters, period, time) {
  const customDays = getDayRange(filters, time) ?? getDayRange(DEFAULT_HISTORY_FILTERS, time);
  return { ...filters, period, customDays };
}

/** Converts filters to the parameters of the history route. An unused filter is undefined. */
export function createHistoryQuery(filters, time) {
  const days = getDayRange(filters, time);
  return {
    from: days?.firstDay,
    to: days ? getStartOfDay(days.lastDay, -1) : undefined,
    category: filters.category === 'all' ? undefined : filters.category,
    circuitId: filters.circuitId ?? undefined,
    userId: filters.userId ?? undefined,
    search: filters.searchText.trim() || undefined,
  };
}
