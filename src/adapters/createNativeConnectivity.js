import { addEventListener, configure } from '@react-native-community/netinfo';

/** Reports each change of network as a hint to sync. Only a server's reply proves reachability. */
export function createNativeConnectivity() {
  // By default NetInfo probes a third-party host.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousState = null;
      // NetInfo also emits on subscription and on changes of signal strength.
      return addEventListener((state) => {
        const hasNetworkChanged =
          previousState !== null &&
          (state.type !== previousState.type || state.isConnected !== previousState.isConnected);
        previousState = state;
        if (hasNetworkChanged) {
          listener();
        }
      });
    },
  };
}
