import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { summarizeAirport } from '@stores/summarizeAirport';
import { selectDownloadError } from '@stores/syncStore';
import { selectView } from '@stores/viewStore';

import { useRuntimeStore } from './useRuntimeStore';
import { useVisibleAirports } from './useVisibleAirports';

/** @returns {import('@stores/summarizeAirport').AirportSummary[]} Sorted by name. */
export function useAirports() {
  const airports = useVisibleAirports();
  const views = useRuntimeStore(
    'views',
    useShallow((state) => airports.map(({ id }) => selectView(state, id))),
  );
  const errors = useRuntimeStore(
    'sync',
    useShallow((state) => airports.map(({ id }) => selectDownloadError(state, id))),
  );

  return useMemo(
    () =>
      airports
        .map((airport, index) => summarizeAirport({ airport, view: views[index], error: errors[index] }))
        .sort((first, second) => first.name.localeCompare(second.name)),
    [airports, views, errors],
  );
}
