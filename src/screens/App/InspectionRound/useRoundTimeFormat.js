import { useRuntime } from '@context/RuntimeContext';
import { useFormat } from '@hooks/useFormat';

/** Returns a time formatter that adds the day unless it is that of `finishedAt`, or by default today. */
export function useRoundTimeFormat(finishedAt) {
  const { clock } = useRuntime();
  const { formatDate, formatDayAndTime, formatTime } = useFormat();
  return (time) =>
    formatDate(time) === formatDate(finishedAt ?? clock.getTime())
      ? formatTime(time)
      : formatDayAndTime(time);
}
