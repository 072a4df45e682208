import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { addTestMember, addUnderSixteenMember, createTeamOf, createTestTeam } from '../../../test/factories/teams';
import { createOpenTournament, finishTestTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';
import { findPlayerTitles } from './titles';

const createTeamTournament = (server) => createOpenTournament(server, 0, { format: '3v3' });
const registerTeam = ({ captain, teamId }, tournamentId) =>
  captain.call('registerEntrant', { tournamentId, entrantId: teamId });

async function createTournamentWithTeams(server, memberCounts) {
  const { organiser, tournamentId } = await createTeamTournament(server);
  const teams = [];
  for (const memberCount of memberCounts) {
    teams.push(await createTestTeam(server, memberCount));
    await registerTeam(teams.at(-1), tournamentId);
  }
  return { organiser, tournamentId, teams };
}

describe('registering a team', () => {
  it('enters every member, and lets only the captain withdraw', async ({ server }) => {
    const { tournamentId, teams } = await createTournamentWithTeams(server, [3]);

    const tournament = await teams[0].members[1].call('getTournament', { tournamentId });

    expect(tournament).toMatchObject({ ownEntrantId: teams[0].teamId, canWithdraw: false });
  });

  it('refuses a member who is not the captain', async ({ server }) => {
    const { tournamentId } = await createTeamTournament(server);
    const { teamId, members } = await createTestTeam(server);

    const registration = registerTeam({ captain: members[1], teamId }, tournamentId);

    await expect(registration).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a team in a 1v1 tournament', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server);

    await expect(registerTeam(await createTestTeam(server), tournamentId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a roster of two', async ({ server }) => {
    await expect(createTournamentWithTeams(server, [2])).rejects.toMatchObject({ code: 'roster_too_small' });
  });

  it('refuses a roster with a member under 16', async ({ server }) => {
    const { tournamentId } = await createTeamTournament(server);
    const team = await createTestTeam(server);
    await addUnderSixteenMember(server, team);

    await expect(registerTeam(team, tournamentId)).rejects.toMatchObject({ code: 'roster_under_sixteen' });
  });

  it('admits one of two concurrent teams that share a player', async ({ server }) => {
    const { tournamentId } = await createTeamTournament(server);
    const players = await createTestPlayers(server, 5);
    const teams = [await createTeamOf(players.slice(0, 3)), await createTeamOf(players.slice(2).reverse())];

    const results = await Promise.allSettled(teams.map((team) => registerTeam(team, tournamentId)));

    expect(results.map((result) => result.reason?.code ?? 'entered').sort()).toEqual([
      'entered',
      'player_already_entered',
    ]);
  });
});

describe('a roster change', () => {
  it('withdraws a team that falls below three', async ({ server }) => {
    const { tournamentId, teams } = await createTournamentWithTeams(server, [3]);
    const [{ captain, members, teamId }] = teams;

    await members[2].call('leaveTeam', { teamId });

    expect(await captain.call('getTournament', { tournamentId })).toMatchObject({ entrantCount: 0 });
  });

  it('tells a team that it was withdrawn', async ({ server }) => {
    const { teams } = await createTournamentWithTeams(server, [3]);
    const [{ captain, members, teamId }] = teams;

    await members[2].call('leaveTeam', { teamId });

    expect(await listTestNotifications(captain)).toContainEqual(
      expect.objectContaining({ body: 'Your team was withdrawn: it needs three eligible players.' }),
    );
  });

  it('adds a new member to the entry', async ({ server }) => {
    const { tournamentId, teams } = await createTournamentWithTeams(server, [3]);
    const player = await createTestPlayer(server);

    await addTestMember(teams[0], player);

    expect(await player.call('getTournament', { tournamentId })).toMatchObject({ ownEntrantId: teams[0].teamId });
  });

  it('keeps a player who joins a second entered team on their first entry', async ({ server }) => {
    const { tournamentId, teams } = await createTournamentWithTeams(server, [3, 3]);
    const player = teams[0].members[1];

    await addTestMember(teams[1], player);

    expect(await player.call('getTournament', { tournamentId })).toMatchObject({ ownEntrantId: teams[0].teamId });
  });

  it('leaves a started bracket as it is', async ({ server }) => {
    const { organiser, tournamentId, teams } = await createTournamentWithTeams(server, [3, 3]);
    const { bracket } = await organiser.call('startTournament', { tournamentId });

    await teams[0].members[2].call('leaveTeam', { teamId: teams[0].teamId });

    expect(await organiser.call('getTournament', { tournamentId })).toMatchObject({ bracket });
  });

  it('cannot add a player under 16 to an entered team', async ({ server }) => {
    const { teams } = await createTournamentWithTeams(server, [3]);

    await expect(addUnderSixteenMember(server, teams[0])).rejects.toMatchObject({ code: 'team_in_ranked_play' });
  });
});

describe('a team title', () => {
  it('appears on the team’s page', async ({ server }) => {
    const { organiser, tournamentId, teams } = await createTournamentWithTeams(server, [3, 3]);

    await finishTestTournament(organiser, tournamentId);

    const { titles } = await organiser.call('getTeamPage', { teamId: teams[0].teamId });
    expect(titles).toMatchObject([{ tournamentId }]);
  });

  it('belongs to a member who left the team after the start', async ({ server }) => {
    const { organiser, tournamentId, teams } = await createTournamentWithTeams(server, [3, 3]);
    const [{ members, teamId }] = teams;
    await organiser.call('startTournament', { tournamentId });
    await members[2].call('leaveTeam', { teamId });

    await finishTestTournament(organiser, tournamentId);

    const titles = await findPlayerTitles(server.database, members[2].id);
    expect(titles).toMatchObject([{ tournamentId, teamName: 'Glass Cleaners' }]);
  });
});
