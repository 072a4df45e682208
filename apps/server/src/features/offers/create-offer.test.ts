import { getAreaTopic } from '@streetball/core/contract/topics';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestCourt, TEST_POSITION } from '../../../test/factories/courts';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createPostedOffer, createTeamOffer, createTestOffer, TEST_SLOT } from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { addUnderSixteenMember, createTeamOf, createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

const createDailySlots = (count) =>
  Array.from({ length: count }, (_, index) => ({
    from: `2027-01-1${index + 1}T20:00:00Z`,
    to: `2027-01-1${index + 1}T22:00:00Z`,
  }));

describe('createOffer', () => {
  it('stores the slots in UTC, earliest first', async ({ server }) => {
    const slots = [{ from: '2027-01-11T15:00:00-05:00', to: '2027-01-11T17:00:00-05:00' }, TEST_SLOT];

    const { offer } = await createPostedOffer(server, { slots });

    expect(offer.slots).toEqual([TEST_SLOT, { from: '2027-01-11T20:00:00.000Z', to: '2027-01-11T22:00:00.000Z' }]);
  });

  it.for([
    ['five slots', createDailySlots(5)],
    ['a slot that has begun', [{ from: '2027-01-10T17:00:00Z', to: '2027-01-10T19:00:00Z' }]],
    ['a slot of 30 minutes', [{ from: TEST_SLOT.from, to: '2027-01-10T20:30:00Z' }]],
    ['adjacent slots', [TEST_SLOT, { from: TEST_SLOT.to, to: '2027-01-10T23:00:00Z' }]],
  ])('accepts %s', async ([, slots], { server }) => {
    expect((await createPostedOffer(server, { slots })).offer.status).toBe('open');
  });

  it.for([
    ['no slot', [], 'invalid_input'],
    ['six slots', createDailySlots(6), 'invalid_input'],
    ['a reversed slot', [{ from: TEST_SLOT.to, to: TEST_SLOT.from }], 'invalid_input'],
    ['a slot of 29 minutes', [{ from: TEST_SLOT.from, to: '2027-01-10T20:29:00Z' }], 'invalid_input'],
    ['a slot over 12 hours', [{ from: TEST_SLOT.from, to: '2027-01-11T08:01:00Z' }], 'invalid_input'],
    ['overlapping slots', [TEST_SLOT, TEST_SLOT], 'invalid_input'],
    ['a malformed time', [{ from: 'tonight', to: TEST_SLOT.to }], 'invalid_input'],
    ['a past slot', [{ from: '2027-01-10T16:00:00Z', to: '2027-01-10T18:00:00Z' }], 'slot_passed'],
    ['a slot over 30 days ahead', [{ from: '2027-02-09T18:01:00Z', to: '2027-02-09T20:00:00Z' }], 'slot_too_late'],
  ])('refuses %s', async ([, slots, code], { server }) => {
    await expect(createPostedOffer(server, { slots })).rejects.toMatchObject({ code });
  });

  it('refuses a player under 16', async ({ server }) => {
    const minor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const court = await createTestCourt(minor);

    await expect(createTestOffer(minor, court.id)).rejects.toMatchObject({ code: 'ranked_age_required' });
  });

  it('refuses an unknown court', async ({ server }) => {
    await expect(createTestOffer(await createTestPlayer(server), randomUUID())).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses 3v3 without a lineup', async ({ server }) => {
    await expect(createPostedOffer(server, { format: '3v3' })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('creates nothing for a retry', async ({ server }) => {
    const { poster, court, offerId } = await createPostedOffer(server);

    await createTestOffer(poster, court.id, { id: offerId });

    expect((await poster.call('getRankedOverview')).myOffers).toHaveLength(1);
  });

  it("refuses the id of another player's offer", async ({ server }) => {
    const { court, offerId } = await createPostedOffer(server);

    const result = createTestOffer(await createTestPlayer(server), court.id, { id: offerId });

    await expect(result).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('refreshes the maps that show the court', async ({ server }) => {
    const poster = await createTestPlayer(server);
    const court = await createTestCourt(poster);
    const topic = getAreaTopic(TEST_POSITION);
    const socket = await connectSocket(server, await createTestPlayer(server), [topic]);

    await createTestOffer(poster, court.id);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic });
  });
});

describe('the limit of five open offers', () => {
  it('admits 5 of 8 concurrent offers', async ({ server }) => {
    const poster = await createTestPlayer(server);
    const court = await createTestCourt(poster);

    const results = await Promise.allSettled(Array.from({ length: 8 }, () => createTestOffer(poster, court.id)));

    expect(results.map((result) => result.reason?.code ?? 'posted').sort()).toEqual([
      ...Array(3).fill('offer_limit_reached'),
      ...Array(5).fill('posted'),
    ]);
  });

  it("counts a team's offer toward its captain", async ({ server }) => {
    const { team, court } = await createTeamOffer(server);
    for (let index = 0; index < 4; index++) await createTestOffer(team.captain, court.id);

    await expect(createTestOffer(team.captain, court.id)).rejects.toMatchObject({ code: 'offer_limit_reached' });
  });

  it('does not count expired offers', async ({ server }) => {
    const { poster, court } = await createPostedOffer(server);
    for (let index = 0; index < 4; index++) await createTestOffer(poster, court.id);
    server.clock.setTime(TEST_SLOT.to);

    expect((await createTestOffer(poster, court.id, { slots: createDailySlots(1) })).status).toBe('open');
  });
});

describe('a 3v3 offer', () => {
  async function postTeamOffer(poster, lineup) {
    return createTestOffer(poster, (await createTestCourt(poster)).id, { lineup });
  }

  it('is refused while the third player is only invited', async ({ server }) => {
    const [captain, member, invitee] = await createTestPlayers(server, 3);
    const { teamId } = await createTeamOf([captain, member], { inviteeIds: [member.id, invitee.id] });

    const result = postTeamOffer(captain, { teamId, playerIds: [captain.id, member.id, invitee.id] });

    await expect(result).rejects.toMatchObject({ code: 'roster_too_small' });
  });

  it('is refused when a member outside the lineup is under 16', async ({ server }) => {
    const team = await createTestTeam(server);
    await addUnderSixteenMember(server, team);

    await expect(postTeamOffer(team.captain, team.lineup)).rejects.toMatchObject({ code: 'roster_under_sixteen' });
  });

  it('is refused for a member who is not the captain', async ({ server }) => {
    const { members, lineup } = await createTestTeam(server);

    await expect(postTeamOffer(members[1], lineup)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is refused when the lineup names a player who is not on the roster', async ({ server }) => {
    const { captain, members, teamId } = await createTestTeam(server);
    const nonMember = await createTestPlayer(server);

    const result = postTeamOffer(captain, { teamId, playerIds: [captain.id, members[1].id, nonMember.id] });

    await expect(result).rejects.toMatchObject({ code: 'lineup_not_on_roster' });
  });

  it('notifies a named player', async ({ server }) => {
    const { team } = await createTeamOffer(server);

    expect((await listTestNotifications(team.members[1]))[0].title).toBe('You’re in the lineup');
  });
});

describe('getOfferOptions', () => {
  it('refuses a player under 16', async ({ server }) => {
    const minor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    expect((await minor.call('getOfferOptions', { format: '1v1' })).refusalReason).toBe('ranked_age_required');
  });

  it('explains a team of two', async ({ server }) => {
    const { captain } = await createTestTeam(server, 2);

    const { teamOptions } = await captain.call('getOfferOptions', { format: '3v3' });

    expect(teamOptions).toMatchObject([{ refusalReason: 'roster_too_small' }]);
  });
});
