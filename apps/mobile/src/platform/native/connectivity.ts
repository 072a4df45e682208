import * as Network from 'expo-network';
import { AppState } from 'react-native';
import type { ConnectivityAdapter } from '../capabilities';

export const nativeConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    // isInternetReachable is ignored: it is false on a local network that can still reach the API.
    const reportState = (state: Network.NetworkState): void => listener(state.isConnected !== false);
    const readState = (): void => void Network.getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      Network.addNetworkStateListener(reportState),
      // A suspended app receives no network events.
      AppState.addEventListener('change', (status) => status === 'active' && readState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
