import { describe, expect } from 'vitest';
import { createOpponentsWithMatch, TEST_MATCH_START } from '../../../test/factories/matches';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

const startsAt = '2027-01-16T20:00:00.000Z';

async function createProposal(server) {
  const setup = await createOpponentsWithMatch(server, TEST_MATCH_START);
  await setup.playerA.call('proposeMatchTime', { matchId: setup.matchId, startsAt });
  return setup;
}

describe('proposeMatchTime', () => {
  it('leaves the start as agreed and asks the other side', async ({ server }) => {
    const { playerB, matchId } = await createProposal(server);

    expect(await playerB.call('getMatch', { matchId })).toMatchObject({
      scheduledAt: '2027-01-10T20:00:00.000Z',
      proposal: { startsAt, side: 'a' },
      requiredAction: 'answer_proposal',
    });
  });

  it("notifies the other side in the court's time zone", async ({ server }) => {
    const { playerB } = await createProposal(server);

    expect(await listTestNotifications(playerB)).toMatchObject([
      { body: 'Ava wants to play Sat, Jan 16, 3:00 PM instead.' },
    ]);
  });

  it.for([
    ['2027-01-10T18:00:00Z', 'proposal_out_of_range'],
    ['2027-02-09T18:00:01Z', 'proposal_out_of_range'],
    ['2027-01-10T20:00:00Z', 'proposal_unchanged'],
  ])('refuses %s with %s', async ([time, code], { server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server, TEST_MATCH_START);

    await expect(playerA.call('proposeMatchTime', { matchId, startsAt: time })).rejects.toMatchObject({ code });
  });
});

describe('acceptMatchTime', () => {
  it('moves the start and the 72 h deadline', async ({ server }) => {
    const { playerB, matchId } = await createProposal(server);

    const match = await playerB.call('acceptMatchTime', { matchId, startsAt });

    expect(match).toMatchObject({ scheduledAt: startsAt, deadlineAt: '2027-01-19T20:00:00.000Z', proposal: null });
  });

  it('refuses the side that proposed', async ({ server }) => {
    const { playerA, matchId } = await createProposal(server);

    await expect(playerA.call('acceptMatchTime', { matchId, startsAt })).rejects.toMatchObject({
      code: 'proposal_changed',
    });
  });

  it('refuses a proposal that has been replaced', async ({ server }) => {
    const { playerA, playerB, matchId } = await createProposal(server);
    await playerA.call('proposeMatchTime', { matchId, startsAt: '2027-01-17T08:00:00Z' });

    await expect(playerB.call('acceptMatchTime', { matchId, startsAt })).rejects.toMatchObject({
      code: 'proposal_changed',
    });
  });
});

describe('discardMatchProposal', () => {
  it('removes the proposal', async ({ server }) => {
    const { playerB, matchId } = await createProposal(server);

    const match = await playerB.call('discardMatchProposal', { matchId });

    expect(match.proposal).toBeNull();
  });

  it('tells the proposing side of a decline', async ({ server }) => {
    const { playerA, playerB, matchId } = await createProposal(server);

    await playerB.call('discardMatchProposal', { matchId });

    expect(await listTestNotifications(playerA)).toMatchObject([{ title: 'Ben declined the new time' }]);
  });
});

describe('cancelMatch', () => {
  it('voids the match', async ({ server }) => {
    const { playerB, matchId } = await createOpponentsWithMatch(server, TEST_MATCH_START);

    const match = await playerB.call('cancelMatch', { matchId });

    expect(match).toMatchObject({ status: 'void', voidReason: 'cancelled' });
  });

  it('tells the other side', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server, TEST_MATCH_START);

    await playerB.call('cancelMatch', { matchId });

    expect(await listTestNotifications(playerA)).toMatchObject([{ title: 'Match vs Ben cancelled' }]);
  });
});

describe.each(['proposeMatchTime', 'acceptMatchTime', 'discardMatchProposal', 'cancelMatch'])('%s', (route) => {
  it('is refused from the start', async ({ server }) => {
    const { playerB, matchId } = await createProposal(server);
    server.clock.setTime(TEST_MATCH_START);

    await expect(playerB.call(route, { matchId, startsAt })).rejects.toMatchObject({ code: 'match_started' });
  });

  it('is refused for a player outside the match', async ({ server }) => {
    const { matchId } = await createProposal(server);
    const nonParticipant = await createTestPlayer(server);

    await expect(nonParticipant.call(route, { matchId, startsAt })).rejects.toMatchObject({ code: 'forbidden' });
  });
});
