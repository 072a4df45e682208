import { describe, expect } from 'vitest';
import { confirmPosterWin, createAcceptedTeamOffer } from '../../../test/factories/offers';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('confirming a 3v3 match', () => {
  it.for([
    ['page', (player) => `player:${player.id}`],
    ['Teams tab', () => 'account:teams'],
  ])('refreshes the %s of a player in the lineup', async ([, getTopic], { server }) => {
    const { team, rivalTeam, matchId } = await createAcceptedTeamOffer(server);
    const [, player] = team.members;
    const socket = await connectSocket(server, player, [`player:${player.id}`]);

    await confirmPosterWin(server, matchId, [team.captain, rivalTeam.captain]);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: getTopic(player) });
  });
});
