import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation } from '../../../test/fake-platform';
import { buildCourtPage, buildPlayer, TEST_POSITION } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

async function renderCourt({ presence = {}, busyHours = null, routes = {}, platform = {} } = {}) {
  const page = buildCourtPage({ busyHours });
  Object.assign(page.presence, presence);
  const options = { platform, routes: { getCourtPage: () => page, checkIn: () => page.presence, ...routes } };
  return { courtId: page.court.id, ...(await renderApp(`/courts/${page.court.id}`, options)) };
}

/** Nine players on Sundays at 6 PM, and none otherwise. */
function buildBusyHours() {
  const busyHours = Array.from({ length: 7 }, () => Array(24).fill(0));
  busyHours[0][18] = 9;
  return busyHours;
}

describe('CheckInButton', () => {
  it("sends the device's position", async () => {
    const { api, courtId } = await renderCourt();

    fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

    await waitFor(() => expect(api.getInputs('checkIn')).toEqual([{ courtId, ...TEST_POSITION }]));
  });

  it.each([
    ['kilometers', 450, 'You’re 450 m from The Cage. Check in once you’re within 300 m.'],
    ['kilometers', 1100, 'You’re 1.1 km from The Cage. Check in once you’re within 300 m.'],
    ['miles', 1100, 'You’re 0.7 mi from The Cage. Check in once you’re within 984 ft.'],
  ])('explains a refusal in %s at %i m', async (distanceUnit, distanceMeters, expectedText) => {
    const checkIn = () => Promise.reject(new ApiError('too_far_from_court', 'refused', { distanceMeters }));
    await renderCourt({ routes: { checkIn }, platform: { distanceUnit } });

    fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('offers the system settings when location is denied', async () => {
    await renderCourt({ platform: { location: createFakeLocation('denied') } });

    fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('checks out a player who is checked in', async () => {
    const presence = { playerCount: 1, checkInExpiresAt: '2027-01-10T19:30:00Z' };
    const { api } = await renderCourt({ presence, routes: { checkOut: () => ({}) } });

    fireEvent.press(await screen.findByRole('button', { name: 'Check out' }));

    await waitFor(() => expect(api.getInputs('checkOut')).toHaveLength(1));
  });
});

describe('WhoIsPlaying', () => {
  it('counts the players who are not named', async () => {
    await renderCourt({ presence: { playerCount: 3, players: [buildPlayer('Zee')] } });

    expect(await screen.findByLabelText('2 not named')).toBeOnTheScreen();
  });

  it("shows the remaining time of the viewer's check-in", async () => {
    await renderCourt({ presence: { playerCount: 1, checkInExpiresAt: '2027-01-10T19:30:00Z' } });

    expect(await screen.findByText('Checked in · 1 h 30 min left')).toBeOnTheScreen();
  });
});

describe('BusyHoursChart', () => {
  it("opens on the court's current weekday", async () => {
    await renderCourt({ busyHours: buildBusyHours() });

    expect(await screen.findByText('Busiest around 6 PM, with about 9 players')).toBeOnTheScreen();
  });

  it('describes the selected weekday', async () => {
    await renderCourt({ busyHours: buildBusyHours() });

    fireEvent.press(await screen.findByRole('tab', { name: 'Mon' }));

    expect(screen.getByText('Usually quiet all day')).toBeOnTheScreen();
  });
});
