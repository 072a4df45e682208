import { ApiError } from '@streetball/core/contract/api-error';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourtPage, buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

const page = buildCourtPage();
const courtId = page.court.id;

function renderCourt(court = {}, routes = {}, suffix = '') {
  const getCourtPage = () => ({ ...page, court: { ...page.court, ...court } });
  return renderApp(`/courts/${courtId}${suffix}`, { routes: { getCourtPage, ...routes } });
}

describe('CourtScreen', () => {
  it('shows the setting, hoop count and distance', async () => {
    await renderCourt();

    expect(await screen.findByText('Outdoor · 2 hoops · 1.1 km')).toBeOnTheScreen();
  });

  it('credits the source of an imported court', async () => {
    await renderCourt({ attribution: '© OpenStreetMap contributors' });

    expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('opens directions in the maps app', async () => {
    const { platform } = await renderCourt();

    fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

    expect(platform.openUrl).toHaveBeenCalledWith('geo:39.9875,-75.165');
  });

  it('sets the home court', async () => {
    const { api } = await renderCourt({}, { updateProfile: () => buildProfile() });

    fireEvent.press(await screen.findByRole('button', { name: 'Set as home court' }));

    await waitFor(() => expect(api.getInputs('updateProfile')).toEqual([{ homeCourtId: courtId }]));
  });

  it('explains a court that does not exist', async () => {
    await renderApp(`/courts/${courtId}`);

    expect(await screen.findByText('Not here anymore')).toBeOnTheScreen();
  });

  it('loads the court on Retry after a server error', async () => {
    const { api } = await renderCourt(
      {},
      { getCourtPage: () => Promise.reject(new ApiError('internal_error', 'failed')) },
    );
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.handlers.getCourtPage = () => page;

    fireEvent.press(retryButton);

    expect(await screen.findByText('THE CAGE')).toBeOnTheScreen();
  });
});

describe('EditCourtScreen', () => {
  it('names an unnamed court', async () => {
    const { api } = await renderCourt({ isNamed: false }, { updateCourt: () => page.court }, '/edit');

    fireEvent.changeText(await screen.findByLabelText('Name'), ' The  Cage ');
    fireEvent.press(screen.getByRole('button', { name: 'Save details' }));

    await waitFor(() => expect(api.getInputs('updateCourt')).toMatchObject([{ name: 'The Cage' }]));
  });
});

describe('AddCourtScreen', () => {
  async function fillForm(routes = {}) {
    const app = await renderApp('/courts/new?lat=40&lng=-75', { routes });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Rucker Park');
    return app;
  }

  it('links "Already listed" to the existing court', async () => {
    const error = new ApiError('court_already_listed', 'duplicate', { courtId, courtName: 'The Cage' });
    await fillForm({ addCourt: () => Promise.reject(error), getCourtPage: () => page });
    fireEvent.press(screen.getByRole('button', { name: 'Save court' }));

    fireEvent.press(await screen.findByText('Already listed'));

    expect(await screen.findByText('THE CAGE')).toBeOnTheScreen();
  });

  it('refuses a pin dropped on a zoomed-out map', async () => {
    await fillForm();
    fireEvent(screen.getByTestId('map'), 'regionChange', { lat: 40, lng: -75, lngDelta: 5 });

    fireEvent.press(screen.getByRole('button', { name: 'Save court' }));

    expect(await screen.findByText('Zoom in and drop the pin on the court')).toBeOnTheScreen();
  });

  it('asks for the device position when there is no map to drop a pin on', async () => {
    await fillForm();
    fireEvent(screen.getByTestId('map'), 'unavailable');

    fireEvent.press(screen.getByRole('button', { name: 'Save court' }));

    expect(await screen.findByText('Use your location to drop the pin')).toBeOnTheScreen();
  });

  it('keeps the input when a save is refused offline', async () => {
    const { platform } = await fillForm();
    act(() => platform.connectivity.setOnline(false));

    fireEvent.press(screen.getByRole('button', { name: 'Save court' }));
    await screen.findByText('No connection');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rucker Park');
  });

  it('asks before discarding a typed name', async () => {
    await fillForm();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
