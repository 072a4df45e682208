import * as Location from 'expo-location';
import { nativeLocation } from './location';

jest.mock('expo-location');

afterEach(() => jest.useRealTimers());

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
