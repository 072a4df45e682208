import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPlayer } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';
import { buildTeamPage } from '../../../test/team-fixtures';

function renderTeam(team, routes = {}, suffix = '') {
  return renderApp(`/teams/${team.id}${suffix}`, { routes: { getTeamPage: () => team, ...routes } });
}

describe('TeamsScreen', () => {
  it('shows the empty state without a team', async () => {
    await renderApp('/teams', { routes: { listMyTeams: () => ({ teams: [] }) } });

    expect(await screen.findByText('You need two more')).toBeOnTheScreen();
  });

  it('accepts an invitation', async () => {
    const team = buildTeamPage({ viewerStatus: 'invited' });
    const { api } = await renderApp('/teams', {
      routes: { listMyTeams: () => ({ teams: [team] }), joinTeam: () => ({}) },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Join team Glass Cleaners' }));

    await waitFor(() => expect(api.getInputs('joinTeam')).toEqual([{ teamId: team.id }]));
  });
});

describe('RecruitingTeamsScreen', () => {
  it('asks for a location when the server has no center', async () => {
    await renderApp('/teams/recruiting', { routes: { listRecruitingTeams: () => ({ center: null, teams: [] }) } });

    expect(await screen.findByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });
});

describe('CreateTeamScreen', () => {
  it('shows a refused name beside its field', async () => {
    await renderApp('/teams/new', {
      routes: { createTeam: () => Promise.reject(new ApiError('name_not_allowed', 'refused')) },
    });
    fireEvent.changeText(await screen.findByLabelText('Team name'), 'Rude Name');

    fireEvent.press(screen.getByRole('button', { name: 'Create team' }));

    expect(await screen.findByText('Pick a different name')).toBeOnTheScreen();
  });

  it('clears the missing-court error when recruiting is switched off', async () => {
    await renderApp('/teams/new', {
      routes: { createTeam: () => Promise.reject(new ApiError('team_court_required', 'refused')) },
    });
    fireEvent.changeText(await screen.findByLabelText('Team name'), 'Night Shift');
    fireEvent.press(screen.getByRole('switch'));
    fireEvent.press(screen.getByRole('button', { name: 'Create team' }));
    await screen.findByText(/^Pick a home court/);

    fireEvent.press(screen.getByRole('switch'));

    await waitFor(() => expect(screen.queryByText(/^Pick a home court/)).toBeNull());
  });
});

describe('EditTeamScreen', () => {
  it('refuses a viewer who is not the captain', async () => {
    await renderTeam(buildTeamPage(), {}, '/edit');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });
});

describe('TeamScreen', () => {
  const captainView = { isCaptain: true, viewerStatus: 'active', canChallenge: false };

  it('says why a visitor cannot ask to join', async () => {
    await renderTeam(buildTeamPage({ isRecruiting: true, joinRefusalReason: 'roster_full' }));

    expect(await screen.findByText('The roster is full: 8 players, invites included')).toBeOnTheScreen();
  });

  it('lets a captain with too few members invite from the footer', async () => {
    const team = buildTeamPage({ ...captainView, rosterRefusalReason: 'roster_too_small', memberCount: 2 });
    const player = { ...buildPlayer('Marisol'), skillLevel: 3, homeCourt: null };
    const { api } = await renderTeam(team, {
      searchPlayers: () => ({ players: [player] }),
      inviteTeamMember: () => ({}),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Invite players' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Invite Marisol' }));

    await waitFor(() => expect(api.getInputs('inviteTeamMember')).toEqual([{ teamId: team.id, playerId: player.id }]));
  });

  it('disables the acceptance of a join request while the roster is full', async () => {
    const requesters = [{ ...buildPlayer('Marisol'), skillLevel: 3, isCaptain: false }];

    await renderTeam(buildTeamPage({ ...captainView, memberCount: 8, requesters }));

    expect(await screen.findByRole('button', { name: 'Accept Marisol' })).toBeDisabled();
  });

  it('has no share button for an archived team, which has no public page', async () => {
    await renderTeam(buildTeamPage({ isArchived: true }));

    await screen.findByText('This team has disbanded');
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('passes the captaincy after a confirmation', async () => {
    const team = buildTeamPage(captainView);
    const { api } = await renderTeam(team, { transferCaptaincy: () => ({}) });
    fireEvent.press(await screen.findByRole('button', { name: 'Manage TJay' }));
    fireEvent.press(screen.getByText('Make captain'));

    fireEvent.press(screen.getByRole('button', { name: 'Pass the captaincy' }));

    await waitFor(() =>
      expect(api.getInputs('transferCaptaincy')).toEqual([{ teamId: team.id, playerId: team.members[2].id }]),
    );
  });

  it('names the next captain before the captain leaves', async () => {
    await renderTeam(buildTeamPage(captainView));

    fireEvent.press(await screen.findByRole('button', { name: 'Leave team' }));

    expect(screen.getByText(/Kobi O becomes captain/)).toBeOnTheScreen();
  });
});
