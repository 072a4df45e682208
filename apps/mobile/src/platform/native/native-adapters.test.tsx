import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { useIsFocused } from 'expo-router';
import { Platform, Share, Text, useColorScheme } from 'react-native';
import { getApiUrl } from './api-url';
import { nativeConnectivity } from './connectivity';
import { NativeDateTimePicker } from './date-time-picker';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeSharing } from './sharing';

// Each mock replaces a module whose implementation is native code.
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('react-native-view-shot', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { hostUri: '192.0.2.7:8081' } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function SystemMap({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="system-map" {...props} />;
    },
    Marker: (props) => <View testID="system-marker" {...props} />,
  };
});
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="system-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

// The adapters render here without a navigator.
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const mockAnimateToRegion = jest.fn();
const isIos = Platform.OS === 'ios';

beforeEach(() => useIsFocused.mockReturnValue(true));
afterEach(() => jest.useRealTimers());

describe('getApiUrl', () => {
  it('uses the machine that served the bundle', () => {
    expect(getApiUrl()).toBe('http://192.0.2.7:3000');
  });
});

describe('nativeLocation', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (response, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await nativeLocation.getPermission()).toBe(expected);
  });

  it('has no position while location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await nativeLocation.getPosition('approximate')).toBeNull();
  });

  it('has no position when the location provider fails', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Provider unavailable'));

    expect(await nativeLocation.getPosition('approximate')).toBeNull();
  });

  it('opens no system dialog for an approximate position', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    await nativeLocation.getPosition('approximate');

    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  it('has no position when no fix arrives within the timeout', async () => {
    jest.useFakeTimers();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    const position = nativeLocation.getPosition('precise');

    await jest.advanceTimersByTimeAsync(8000);

    expect(await position).toBeNull();
  });
});

describe('nativeConnectivity', () => {
  it('counts a network without internet access as online', async () => {
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

    expect(await new Promise((resolve) => nativeConnectivity.subscribe(resolve))).toBe(true);
  });
});

describe('nativeSharing', () => {
  it('passes the link in the field that the platform reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await nativeSharing.shareLink({ message: 'Run', url: 'https://streetball.example' });

    expect(share).toHaveBeenCalledWith(
      isIos ? { message: 'Run', url: 'https://streetball.example' } : { message: 'Run https://streetball.example' },
    );
  });
});

describe('nativeMap', () => {
  const props = {
    initialRegion: { lat: 40, lng: -75, lngDelta: 0.03 },
    userPosition: null,
    insets: { top: 0, bottom: 0 },
    isOnline: true,
    onRegionChange: jest.fn(),
  };

  function renderMap(isOnline) {
    jest.useFakeTimers();
    const onUnavailable = jest.fn();
    render(<nativeMap.MapView {...props} isOnline={isOnline} onUnavailable={onUnavailable} />);
    return onUnavailable;
  }

  it('is unsupported on Android only when the Maps key is missing', () => {
    expect(nativeMap.isSupported).toBe(isIos);
  });

  it('reports a map that mounts offline and loads no tiles', () => {
    const onUnavailable = renderMap(false);

    act(() => jest.advanceTimersByTime(12_000));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('does not report a map whose tiles have loaded', () => {
    const onUnavailable = renderMap(true);
    fireEvent(screen.getByTestId('system-map'), 'mapLoaded');

    act(() => jest.advanceTimersByTime(12_000));

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('does not report a map that loads no tiles on a covered screen', () => {
    useIsFocused.mockReturnValue(false);
    const onUnavailable = renderMap(true);

    act(() => jest.advanceTimersByTime(12_000));

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('defers a move until the map is ready', () => {
    const ref = { current: null };
    render(<nativeMap.MapView {...props} ref={ref} />);
    act(() => ref.current.moveToRegion({ lat: 51, lng: 0, lngDelta: 0.03 }));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('system-map'), 'mapReady');

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 51, longitude: 0 });
  });

  it('recreates only the Android map at its current region after a theme change', () => {
    render(<nativeMap.MapView {...props} />);
    const region = { latitude: 51, longitude: 0, longitudeDelta: 0.03 };
    fireEvent(screen.getByTestId('system-map'), 'regionChangeComplete', region);

    useColorScheme.mockReturnValue('dark');
    screen.rerender(<nativeMap.MapView {...props} />);

    expect(screen.getByTestId('system-map').props.initialRegion.latitude).toBe(isIos ? 40 : 51);
  });

  it('stops rasterising a view marker after it is drawn', () => {
    jest.useFakeTimers();
    render(<nativeMap.MapMarker position={{ lat: 40, lng: -75 }} content={{ view: <Text>8</Text>, version: '8' }} />);

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByTestId('system-marker').props.tracksViewChanges).toBe(false);
  });
});

describe('NativeDateTimePicker', () => {
  function pickDate(date) {
    const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');
    if (!isIos) return DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
    fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  it.each([
    ['date', '2000-01-01', '2004-02-29'],
    ['time', '10:00', '23:45'],
  ])('returns the picked %s as wall-clock text', (mode, value, expected) => {
    const onConfirm = jest.fn();
    render(<NativeDateTimePicker mode={mode} title="Pick" value={value} onConfirm={onConfirm} />);

    pickDate(new Date(2004, 1, 29, 23, 45));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });
});
