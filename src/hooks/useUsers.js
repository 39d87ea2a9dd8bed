import { useEffect, useState } from 'react';

import { useRuntime } from '@context/RuntimeContext';

import { useIsServerReachable } from './useIsServerReachable';

/**
 * The people of the airport's organisation, for supervisors. Empty until the server has answered; the history
 * that they filter reports a failure.
 * @returns {{id: string, displayName: string}[]}
 */
export function useUsers(airportId) {
  const { history } = useRuntime();
  const isServerReachable = useIsServerReachable(airportId);
  const [users, setUsers] = useState([]);

  useEffect(() => {
    if (isServerReachable) Promise.allSettled([history.fetchUsers(airportId).then(setUsers)]);
  }, [history, airportId, isServerReachable]);

  return users;
}
