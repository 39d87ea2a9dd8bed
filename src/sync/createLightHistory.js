import { createStore } from 'zustand/vanilla';

import { fetchLightHistoryPage } from '@services/api/lights';
import { isUnreachableError } from '@services/AppError';

import { createMutex } from './createMutex';

/** Pages through one light's history. The cached items show until the server has answered, and offline. */
export function createLightHistory({ repositories, connections, airportRegistry, airportId, lightId }) {
  const store = createStore(() => ({
    items: [],
    cursor: null,
    hasMore: false,
    status: 'loading',
    error: null,
  }));
  const runExclusive = createMutex();

  function fetchPage(cursor) {
    const client = connections.createSignedInClient(airportRegistry.getAirport(airportId).systemUrl);
    return fetchLightHistoryPage(client, { lightId, cursor });
  }

  async function fetchNextPage({ items, cursor }) {
    const page = await fetchPage(cursor);
    return { ...page, items: items.concat(page.items) };
  }

  /** A late upload can appear on any page, so as many items are fetched again as were shown. */
  async function refetchPages() {
    if (store.getState().items.length === 0) {
      store.setState({ items: await repositories.history.readItems({ airportId, lightId }) });
    }
    let history = await fetchPage(null);
    while (history.hasMore && history.items.length < store.getState().items.length) {
      history = await fetchNextPage(history);
    }
    return history;
  }

  async function updateHistory(fetchHistory) {
    store.setState({ status: 'loading', error: null });
    try {
      const { items, cursor, hasMore } = await fetchHistory();
      store.setState({ items, cursor, hasMore, status: 'ready' });
      await repositories.history.writeItems({ airportId, lightId }, items);
    } catch (error) {
      store.setState({ status: isUnreachableError(error) ? 'offline' : 'error', error });
    }
  }

  function reload() {
    return runExclusive(() => updateHistory(refetchPages));
  }

  /** Does nothing at the end of the history, or while a page is loading. */
  async function loadMore() {
    if (store.getState().status === 'loading') return;
    await runExclusive(async () => {
      if (store.getState().hasMore) await updateHistory(() => fetchNextPage(store.getState()));
    });
  }

  return { store, reload, loadMore };
}
