import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../system';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a third-party URL on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
