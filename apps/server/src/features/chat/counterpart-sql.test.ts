import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createOpponentsWithMatch, insertTestMatch } from '../../../test/factories/matches';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

async function getMatchCounterpart(player) {
  const { channels } = await player.call('listChannels');
  return channels.find((channel) => channel.kind === 'match').counterpart;
}

describe('the counterpart of a match channel', () => {
  it('is the other player in 1v1', async ({ server }) => {
    const { playerA, playerB } = await createOpponentsWithMatch(server);

    const counterparts = await Promise.all([playerA, playerB].map(getMatchCounterpart));

    expect(counterparts).toEqual([
      { id: playerB.id, kind: 'player', name: 'Ben' },
      { id: playerA.id, kind: 'player', name: 'Ava' },
    ]);
  });

  it('is the other team in 3v3, also for a captain outside the lineup', async ({ server }) => {
    const teamA = await createTestTeam(server, 4, { name: 'Glass Cleaners' });
    const teamB = await createTestTeam(server, 4, { name: 'Uptown Trio' });
    const sides = [teamA, teamB].map(({ teamId, members }) => ({
      competitorId: teamId,
      playerIds: members.slice(1).map(({ id }) => id),
    }));
    await insertTestMatch(server, '3v3', sides, (await createTestCourt(teamA.captain)).id);

    const viewers = [teamA.captain, teamA.members[1], teamB.captain, teamB.members[1]];
    const counterparts = await Promise.all(viewers.map(getMatchCounterpart));

    expect(counterparts.map(({ name }) => name)).toEqual([
      'Uptown Trio',
      'Uptown Trio',
      'Glass Cleaners',
      'Glass Cleaners',
    ]);
  });
});
