import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import { createLiveTournament, createOpenTournament, registerTestPlayer } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

describe('a block by the organiser', () => {
  it('refuses registration without naming the block', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server);
    const player = await createTestPlayer(server);
    await organiser.call('blockPlayer', { playerId: player.id });

    await expect(registerTestPlayer(player, tournamentId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('withdraws the blocked entrant during registration', async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 2);

    await organiser.call('blockPlayer', { playerId: players[0].id });

    expect(await organiser.call('getTournament', { tournamentId })).toMatchObject({
      entrants: [{ id: players[1].id }],
    });
  });

  it('leaves a started bracket as it is', async ({ server }) => {
    const { organiser, tournamentId, players, tournament } = await createLiveTournament(server, 2);

    await organiser.call('blockPlayer', { playerId: players[0].id });

    expect(await organiser.call('getTournament', { tournamentId })).toEqual(tournament);
  });
});
