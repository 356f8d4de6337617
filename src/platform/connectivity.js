import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo polls a Google address.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    /** NetInfo also reports the current state to a new listener. An unknown state counts as connected. */
    subscribe(listener) {
      return NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
    },
  };
}
