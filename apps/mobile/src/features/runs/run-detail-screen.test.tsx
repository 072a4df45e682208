import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildPlayer } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';
import { buildRun } from '../../../test/run-fixtures';

const FULL_RUN = { status: 'full', playerCap: 2, joinRefusalReason: 'run_full' };
const RECENT_PLAYER = { ...buildPlayer('Priya'), skillLevel: 3, homeCourt: null };
const HOSTED_RUN = { isHost: true, isJoined: true };

/** The route named `writeName` applies `changes` to the run. */
async function renderRun(overrides = {}, writeName = 'joinRun', changes = {}) {
  let run = buildRun(overrides);
  const routes = {
    getRun: () => run,
    searchPlayers: () => ({ players: [RECENT_PLAYER] }),
    [writeName]: () => (run = { ...run, ...changes }),
  };
  return { run, ...(await renderApp(`/runs/${run.id}`, { routes })) };
}

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

describe('RunDetailScreen', () => {
  it('confirms a join with haptics', async () => {
    const { platform } = await renderRun({}, 'joinRun', { isJoined: true });

    await pressButtons('Join run');

    await waitFor(() => expect(platform.haptics.playFeedback).toHaveBeenCalledWith('success'));
  });

  it('joins from an open spot', async () => {
    const { api, run } = await renderRun({ playerCap: 3 }, 'joinRun', { isJoined: true });

    await pressButtons('Open spot: take it');

    await waitFor(() => expect(api.getInputs('joinRun')).toEqual([{ runId: run.id }]));
  });

  it('shows a cached run as done once its time has passed', async () => {
    await renderRun({ startsAt: '2027-01-10T15:00:00Z' });

    expect(await screen.findByText('2 played')).toBeOnTheScreen();
  });

  it('gives the reason when the skill limit disables Join', async () => {
    await renderRun({ skillMin: 4, joinRefusalReason: 'skill_out_of_range' });

    expect(await screen.findByText('Your skill level is outside this run’s limit')).toBeOnTheScreen();
  });

  it('keeps Join disabled in a full run', async () => {
    await renderRun(FULL_RUN);

    expect(await screen.findByRole('button', { name: 'Join run' })).toBeDisabled();
  });

  it('shows the position after joining the waitlist', async () => {
    await renderRun(FULL_RUN, 'joinRunWaitlist', { waitlistPosition: 3, waitlistLength: 3 });

    await pressButtons('Join waitlist');

    expect(await screen.findByText('You’re #3 on the waitlist')).toBeOnTheScreen();
  });

  it('declines an invitation', async () => {
    const { api, run } = await renderRun({ isInvited: true }, 'declineRunInvitation', { isInvited: false });

    await pressButtons('Decline');

    await waitFor(() => expect(api.getInputs('declineRunInvitation')).toEqual([{ runId: run.id }]));
  });

  it('names a host who is not playing', async () => {
    await renderRun({ players: [], playerCount: 0 });

    expect(await screen.findByText('Hosted by DreDay')).toBeOnTheScreen();
  });

  it('reveals earlier announcements on request', async () => {
    const announcements = ['Newer', 'Older'].map((text) => ({
      id: randomUUID(),
      text,
      createdAt: '2027-01-10T17:00:00Z',
    }));
    await renderRun({ isJoined: true, announcements });

    await pressButtons('Show 1 earlier');

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });

  it('gives a joined player no host menu', async () => {
    await renderRun({ isJoined: true });
    await screen.findByRole('button', { name: 'Leave run' });

    expect(screen.queryByRole('button', { name: 'Manage run' })).toBeNull();
  });

  it('cancels the run after a confirmation', async () => {
    await renderRun(HOSTED_RUN, 'cancelRun', { status: 'cancelled' });

    await pressButtons('Manage run', 'Cancel run', 'Cancel run');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('ends a weekly series from an occurrence that is done', async () => {
    const { api, run } = await renderRun({ ...HOSTED_RUN, isWeekly: true, status: 'done' }, 'cancelRunSeries', {
      isWeekly: false,
    });

    await pressButtons('Manage run', 'End weekly run', 'End weekly run');

    await waitFor(() => expect(api.getInputs('cancelRunSeries')).toEqual([{ runId: run.id }]));
  });

  it('removes a player after a confirmation', async () => {
    const { api, run } = await renderRun(HOSTED_RUN, 'removeRunPlayer');

    await pressButtons('Lefty', 'Remove from run', 'Remove');

    await waitFor(() =>
      expect(api.getInputs('removeRunPlayer')).toEqual([{ runId: run.id, playerId: run.players[1].id }]),
    );
  });

  it('lists a player who joined after the split as without a team', async () => {
    const { players } = buildRun();
    await renderRun({ isJoined: true, players, sides: [{ players: [players[0]], averageSkillLevel: 4 }] });

    expect(await screen.findByText('Not on a team yet: Lefty')).toBeOnTheScreen();
  });
});

describe('InvitePlayersSheet', () => {
  it('marks a player as invited', async () => {
    await renderRun(HOSTED_RUN, 'inviteRunPlayer', { invitedPlayerIds: [RECENT_PLAYER.id] });

    await pressButtons('Invite players', 'Invite Priya');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });

  it('marks a player outside the skill limit', async () => {
    await renderRun({ ...HOSTED_RUN, skillMin: 4 });

    await pressButtons('Invite players');

    expect(await screen.findByText('Outside limit')).toBeOnTheScreen();
  });

  it('shares the link with an absolute date', async () => {
    const { platform, run } = await renderRun(HOSTED_RUN);

    await pressButtons('Invite players', 'Share the link');

    expect(platform.sharing.shareLink).toHaveBeenCalledWith({
      message: 'Run at The Cage: Sun, Jan 10, 3:00 PM',
      url: `https://streetball.example/runs/${run.id}`,
    });
  });
});
