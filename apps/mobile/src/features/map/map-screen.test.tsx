import { getAreaTopic } from '@streetball/core/contract/topics';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation, createFakePlatform, fakeMap } from '../../../test/fake-platform';
import { buildCourtPage, buildCourtSummary, buildMapArea, buildProfile, TEST_POSITION } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';
import { buildRun } from '../../../test/run-fixtures';

const court = buildCourtSummary();
const areaWithRun = buildMapArea({ courts: [court], runs: [buildRun({ court })] });

function renderMap(area = areaWithRun, options = {}) {
  return renderApp('/', { routes: { getMapArea: () => area, searchCourts: () => ({ courts: [court] }) }, ...options });
}

async function renderMapBeforeFix() {
  let resolvePosition;
  const location = {
    ...createFakeLocation(),
    getPosition: () => new Promise((resolve) => (resolvePosition = resolve)),
  };
  const profile = buildProfile({ homeCourt: buildCourtSummary({ lat: 51.5, lng: -0.12 }) });
  const { api } = await renderMap(areaWithRun, { profile, platform: { location } });
  await screen.findByText('Courts nearby');
  return { api, deliverFix: () => act(async () => resolvePosition(TEST_POSITION)) };
}

describe('MapScreen', () => {
  it('badges a court with the time of its run today', async () => {
    await renderMap();

    expect(await screen.findByLabelText('The Cage, run today, 3:00 PM')).toBeOnTheScreen();
  });

  it('prefers the live player count to the time of a run', async () => {
    const presences = [{ courtId: court.id, playerCount: 8, players: [], checkInExpiresAt: null }];
    await renderMap({ ...areaWithRun, presences });

    expect(await screen.findByLabelText('The Cage, live, 8 playing')).toBeOnTheScreen();
  });

  it('removes the badge when the Runs filter is off', async () => {
    await renderMap();

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Runs' }));

    expect(await screen.findByLabelText('The Cage, court')).toBeOnTheScreen();
  });

  it('clusters neighbouring courts', async () => {
    await renderMap(buildMapArea({ courts: [court, buildCourtSummary({ lat: 39.9877 })] }));

    expect(await screen.findByLabelText('2 courts, zoom in')).toBeOnTheScreen();
  });

  it('invites the first court in an empty area', async () => {
    await renderMap(buildMapArea());

    expect(await screen.findByRole('button', { name: 'Add the first court' })).toBeOnTheScreen();
  });

  it('omits a cached run that has ended', async () => {
    await renderMap(buildMapArea({ courts: [court], runs: [buildRun({ court, startsAt: '2027-01-10T15:00:00Z' })] }));

    expect(await screen.findByText('Nothing on yet')).toBeOnTheScreen();
  });

  it('resets filters that hide everything', async () => {
    await renderMap();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Runs' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Show everything' }));

    expect(await screen.findByLabelText('The Cage, run today, 3:00 PM')).toBeOnTheScreen();
  });

  it('hosts a run at the home court in two taps from launch', async () => {
    const homeCourt = buildCourtSummary({ name: 'Rucker Park' });
    const { api } = await renderMap(areaWithRun, { profile: buildProfile({ homeCourt }) });
    api.handlers.createRun = () => buildRun();

    fireEvent.press(await screen.findByRole('button', { name: 'Host a run' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Post run' }));

    await waitFor(() => expect(api.getInputs('createRun')).toMatchObject([{ courtId: homeCourt.id }]));
  });

  it('starts a run at the nearest court without a home court', async () => {
    const { api } = await renderMap();
    api.handlers.getCourtPage = () => buildCourtPage();
    await screen.findByText('Courts nearby');

    fireEvent.press(screen.getByRole('button', { name: 'Host a run' }));

    await waitFor(() => expect(api.getInputs('getCourtPage')[0]).toEqual({ courtId: court.id }));
  });

  it('centres on the home court without location permission', async () => {
    const profile = buildProfile({ homeCourt: buildCourtSummary({ lat: 51.5, lng: -0.12 }) });
    const { api } = await renderMap(areaWithRun, { profile, platform: { location: createFakeLocation('denied') } });

    await waitFor(() => expect(api.getInputs('getMapArea')[0]).toEqual({ lat: '51.5', lng: '-0.12' }));
  });

  it('opens on the home court while the first fix is slow', async () => {
    const { api } = await renderMapBeforeFix();

    expect(api.getInputs('getMapArea')[0]).toEqual({ lat: '51.5', lng: '-0.12' });
  });

  it('moves to a fix that arrives after the map has opened', async () => {
    const { api, deliverFix } = await renderMapBeforeFix();

    await deliverFix();

    await waitFor(() => expect(Number(api.getInputs('getMapArea').at(-1).lat)).toBeCloseTo(TEST_POSITION.lat, 1));
  });

  it('stays where the player has panned when a late fix arrives', async () => {
    const { deliverFix } = await renderMapBeforeFix();
    fireEvent(screen.getByTestId('map'), 'regionChange', { lat: 48.85, lng: 2.35, lngDelta: 0.03 });

    await deliverFix();

    fireEvent.press(screen.getByRole('button', { name: 'Show list' }));
    fireEvent.press(screen.getByRole('button', { name: 'Show map' }));
    expect(screen.getByTestId('map').props.initialRegion.lat).toBe(48.85);
  });

  it('keeps the map when no fix arrives after a resume', async () => {
    const { platform } = await renderMap();
    await screen.findByText('Courts nearby');
    platform.location.getPosition = async () => null;

    await act(async () => focusManager.setFocused(true));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('offers search without location permission or a home court', async () => {
    await renderMap(areaWithRun, { platform: { location: createFakeLocation('denied') } });

    expect(await screen.findByRole('button', { name: 'Court: Search courts' })).toBeOnTheScreen();
  });

  it('lists the courts when the map reports that it is unreachable', async () => {
    await renderMap();

    fireEvent(await screen.findByTestId('map'), 'unavailable');

    expect(await screen.findByText('The map isn’t available')).toBeOnTheScreen();
  });

  it('never mounts an unsupported map', async () => {
    await renderMap(areaWithRun, { platform: { map: { ...fakeMap, isSupported: false } } });
    await screen.findByText('Courts nearby');

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('shows the Offline banner when the connection drops', async () => {
    const { platform } = await renderMap();
    await screen.findByText('Playing near you');

    act(() => platform.connectivity.setOnline(false));

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('shows the cached courts after a restart without a connection', async () => {
    const { platform, profile, unmount } = await renderMap();
    await waitFor(() => expect([...platform.storage.items.values()].join()).toContain('The Cage'));
    unmount();
    const { connectivity } = createFakePlatform();
    connectivity.setOnline(false);

    await renderApp('/', { profile, platform: { storage: platform.storage, connectivity } });

    expect(await screen.findByLabelText('The Cage, run today, 3:00 PM')).toBeOnTheScreen();
  });

  it('never uploads the position of a player under 16', async () => {
    const { api } = await renderMap(areaWithRun, { profile: buildProfile({ isUnderSixteen: true }) });
    await screen.findByText('Courts nearby');

    expect(api.getInputs('updateLocation')).toEqual([]);
  });

  it('re-renders only the changed pin after an event, with 500 courts loaded', async () => {
    const courts = Array.from({ length: 500 }, (_, index) =>
      buildCourtSummary({
        name: `Court ${index}`,
        lat: 39.92 + (index % 25) * 0.005,
        lng: -75.22 + Math.floor(index / 25) * 0.006,
      }),
    );
    const createArea = (playerCount) =>
      buildMapArea({
        courts,
        presences: [{ courtId: courts[236].id, playerCount, players: [], checkInExpiresAt: null }],
      });
    const MapMarker = jest.fn(fakeMap.MapMarker);
    const { api, socketServer } = await renderMap(createArea(1), { platform: { map: { ...fakeMap, MapMarker } } });
    await screen.findByLabelText('Court 236, live, 1 playing');
    await socketServer.waitForConnection();
    MapMarker.mockClear();
    api.handlers.getMapArea = () => createArea(2);

    act(() => socketServer.sendFrame({ type: 'changed', topic: getAreaTopic(courts[236]) }));
    await screen.findByLabelText('Court 236, live, 2 playing');

    expect(MapMarker.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(['Court 236, live, 2 playing']);
  });
});
