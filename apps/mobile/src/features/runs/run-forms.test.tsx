import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourtPage, buildCourtSummary, buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';
import { buildRun } from '../../../test/run-fixtures';

function createRefusal(code) {
  return () => Promise.reject(new ApiError(code, 'refused'));
}

function renderCreateRun(createRun) {
  return renderApp('/runs/new', { profile: buildProfile({ homeCourt: buildCourtSummary() }), routes: { createRun } });
}

async function renderRunPath(subpath, routes = {}, overrides = {}) {
  const run = buildRun({ isHost: true, isJoined: true, ...overrides });
  return { run, ...(await renderApp(`/runs/${run.id}/${subpath}`, { routes: { getRun: () => run, ...routes } })) };
}

describe('CreateRunScreen', () => {
  it('posts a weekly run', async () => {
    const { api } = await renderCreateRun(() => buildRun());

    fireEvent.press(await screen.findByRole('switch', { name: 'Repeat weekly' }));
    fireEvent.press(screen.getByRole('button', { name: 'Post run' }));

    await waitFor(() => expect(api.getInputs('createRun')).toMatchObject([{ isWeekly: true, isHostPlaying: true }]));
  });

  it('returns to the court picker after adding a missing court', async () => {
    const courts = [];
    const { court } = buildCourtPage();
    const addCourt = () => {
      courts.push(court);
      return court;
    };
    await renderApp('/runs/new', { routes: { searchCourts: () => ({ courts }), addCourt } });
    fireEvent.press(await screen.findByRole('button', { name: 'Court: Pick a court' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Add a missing court' }));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'The Cage');

    fireEvent.press(screen.getByRole('button', { name: 'Save court' }));

    expect(await screen.findByRole('button', { name: /^The Cage/ })).toBeOnTheScreen();
  });

  it('shows a refused start time beside its field', async () => {
    await renderCreateRun(createRefusal('start_too_soon'));

    fireEvent.press(await screen.findByRole('button', { name: 'Post run' }));

    expect(await screen.findByText('Pick a time at least 15 minutes from now')).toBeOnTheScreen();
  });
});

describe('EditRunScreen', () => {
  it('sends the new cap with the unchanged start', async () => {
    const { api } = await renderRunPath('edit', { updateRun: () => buildRun() });

    fireEvent.press(await screen.findByRole('button', { name: 'More players' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

    await waitFor(() =>
      expect(api.getInputs('updateRun')).toMatchObject([{ playerCap: 11, startsAt: '2027-01-10T20:00:00.000Z' }]),
    );
  });

  it('stops the cap at the player count', async () => {
    await renderRunPath('edit', {}, { playerCap: 4, playerCount: 4 });

    expect(await screen.findByRole('button', { name: 'Fewer players' })).toBeDisabled();
  });

  it('refuses a player who is not the host', async () => {
    await renderRunPath('edit', {}, { isHost: false });

    expect(await screen.findByText('Only the host can do this.')).toBeOnTheScreen();
  });
});

describe('PostAnnouncementScreen', () => {
  it('asks for a message before sending', async () => {
    await renderRunPath('announcements/new');

    fireEvent.press(await screen.findByRole('button', { name: 'Send to everyone' }));

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('keeps the message after a refusal', async () => {
    await renderRunPath('announcements/new', { postRunAnnouncement: createRefusal('too_many_announcements') });
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Far court');

    fireEvent.press(screen.getByRole('button', { name: 'Send to everyone' }));

    await screen.findByText('A run can have up to 20 announcements');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Far court');
  });
});
