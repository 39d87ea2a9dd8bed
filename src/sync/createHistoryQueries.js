import { fetchAirportHistoryPage, fetchLightHistoryPage } from '@services/api/history';
import { fetchUsers } from '@services/api/users';

import { createPagedHistory } from './createPagedHistory';

/** Reads that go to the airport's server on demand, unlike the feeds. */
export function createHistoryQueries({ repositories, connections, airportRegistry }) {
  function createClient(airportId) {
    return connections.createSignedInClient(airportRegistry.requireAirport(airportId).systemUrl);
  }

  /** @param {import('@repositories/createHistoryRepository').HistoryQuery} query */
  function createHistory(query) {
    const fetchHistoryPage = query.lightId ? fetchLightHistoryPage : fetchAirportHistoryPage;
    const fetchPage = (cursor) => fetchHistoryPage(createClient(query.airportId), { ...query, cursor });
    return createPagedHistory({ repository: repositories.history, query, fetchPage });
  }

  return { createHistory, fetchUsers: async (airportId) => fetchUsers(createClient(airportId)) };
}
