import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../Services';

export function createDeviceNetwork(): NetworkService {
  // By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is `null` while it is unknown. That counts as online, so that requests are still attempted.
    watchConnection: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
