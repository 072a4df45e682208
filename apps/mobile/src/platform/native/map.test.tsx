import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform, Text, useColorScheme } from 'react-native';
import { nativeMap } from './map';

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

// The map renders here without a navigator.
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const mockAnimateToRegion = jest.fn();
const isIos = Platform.OS === 'ios';

beforeEach(() => useIsFocused.mockReturnValue(true));
afterEach(() => jest.useRealTimers());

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
