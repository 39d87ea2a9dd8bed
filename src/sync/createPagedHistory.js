import { createStore } from 'zustand/vanilla';

import { isUnreachableError } from '@services/AppError';

import { createMutex } from './createMutex';

const INITIAL_STATE = {
  items: [],
  cursor: null,
  hasMore: false,
  totalCount: null,
  isFetched: false,
  status: 'loading',
  error: null,
};

/**
 * Pages through one history. The cached items show until the server has answered, and offline.
 * @param {{repository: object, query: import('@repositories/createHistoryRepository').HistoryQuery,
 *   fetchPage: (cursor: string | null) => Promise<import('@services/api/types').HistoryPage>}} options
 */
export function createPagedHistory({ repository, query, fetchPage }) {
  const store = createStore(() => INITIAL_STATE);
  const runExclusive = createMutex();

  async function fetchNextPage({ items, cursor, totalCount }) {
    const page = await fetchPage(cursor);
    return { ...page, items: items.concat(page.items), totalCount };
  }

  /** A late upload can appear on any page, so as many items are fetched again as were shown. */
  async function refetchPages() {
    if (store.getState().items.length === 0) store.setState({ items: await repository.readItems(query) });
    let history = await fetchPage(null);
    while (history.hasMore && history.items.length < store.getState().items.length) {
      history = await fetchNextPage(history);
    }
    return history;
  }

  async function updateHistory(fetchHistory) {
    store.setState({ status: 'loading', error: null });
    try {
      const { items, cursor, hasMore, totalCount = null } = await fetchHistory();
      store.setState({ items, cursor, hasMore, totalCount, isFetched: true, status: 'ready' });
      await repository.writeItems(query, items);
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
