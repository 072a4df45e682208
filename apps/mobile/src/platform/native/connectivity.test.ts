import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { nativeConnectivity } from './connectivity';

jest.mock('expo-network');

describe('nativeConnectivity', () => {
  it('counts a network without internet access as online', async () => {
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

    expect(await new Promise((resolve) => nativeConnectivity.subscribe(resolve))).toBe(true);
  });

  it('reads the network state again when the app resumes', async () => {
    Network.getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true });
    const listener = jest.fn();
    nativeConnectivity.subscribe(listener);
    Network.getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;

    await changeAppState('active');

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});
