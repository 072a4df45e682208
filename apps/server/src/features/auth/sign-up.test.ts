import { describe, expect } from 'vitest';
import { SIGN_UP_INPUT, signInWithCode, TEST_EMAIL } from '../../../test/factories/auth';
import { createTestCourt } from '../../../test/factories/courts';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

async function signUpWith(server, overrides = {}, email = TEST_EMAIL) {
  return (await signInWithCode(server, email)).call('signUp', { ...SIGN_UP_INPUT, ...overrides });
}

function getSignUpOutcome(server, overrides, email = TEST_EMAIL) {
  return signUpWith(server, overrides, email).then(
    () => 'accepted',
    (error) => error.code,
  );
}

describe('signUp', () => {
  it('creates the profile', async ({ server }) => {
    const court = await createTestCourt(await createTestPlayer(server));

    const profile = await signUpWith(server, { displayName: '  Jay   Rock ', homeCourtId: court.id });

    expect(profile).toMatchObject({
      email: TEST_EMAIL,
      displayName: 'Jay Rock',
      birthDate: '2000-01-01',
      skillLevel: 3,
      homeCourt: { id: court.id },
      isUnderSixteen: false,
      isModerator: false,
    });
  });

  it('creates one account when two devices sign up concurrently', async ({ server }) => {
    const devices = [await signInWithCode(server), await signInWithCode(server)];

    const [first, second] = await Promise.all(devices.map((device) => device.call('signUp', SIGN_UP_INPUT)));

    expect(first.id).toBe(second.id);
  });

  it('does not change the birth date when it is repeated', async ({ server }) => {
    const player = await createTestPlayer(server, { birthDate: '2011-06-01' });

    expect(await player.call('signUp', SIGN_UP_INPUT)).toMatchObject({ birthDate: '2011-06-01' });
  });

  it.for([
    { hasAcceptedRules: false },
    { displayName: 'Jo' },
    { displayName: 'J'.repeat(21) },
    { displayName: 'J\u200b\u200bo' },
    { birthDate: '2001-02-29' },
    { timeZone: 'Mars/Olympus' },
    { skillLevel: 0 },
    { skillLevel: 6 },
  ])('refuses %j', async (overrides, { server }) => {
    expect(await getSignUpOutcome(server, overrides)).toBe('invalid_input');
  });
});

describe('the minimum age', () => {
  it.for([
    ['2014-01-10', 'America/New_York', '2027-01-10T05:00:00Z', 'accepted'],
    ['2014-01-10', 'America/New_York', '2027-01-10T04:59:59Z', 'below_minimum_age'],
    ['2014-01-11', 'Asia/Tokyo', '2027-01-10T15:00:00Z', 'accepted'],
    ['2016-02-29', 'UTC', '2029-02-28T23:59:59Z', 'below_minimum_age'],
    ['2016-02-29', 'UTC', '2029-03-01T00:00:00Z', 'accepted'],
    ['2030-01-01', 'UTC', '2027-01-10T18:00:00Z', 'below_minimum_age'],
  ])('born on %s in %s, at %s: %s', async ([birthDate, timeZone, now, expectedOutcome], { server }) => {
    server.clock.setTime(now);

    expect(await getSignUpOutcome(server, { birthDate, timeZone })).toBe(expectedOutcome);
  });

  it('keeps no data of a younger applicant', async ({ server }) => {
    await getSignUpOutcome(server, { birthDate: '2020-01-01' });

    const { rows } = await server.context.pool.query(
      'select id from users union all select id from sessions union all select null from sign_in_codes',
    );

    expect(rows).toEqual([]);
  });
});

describe('display names', () => {
  it.for([
    ['JayRock', 'jayrock'],
    ['José', 'JOSE'],
    ['JayRock', 'ＪａｙＲｏｃｋ'],
    ['JayRock', 'Jay\u200bRock'],
    ['Straße', 'STRASSE'],
    ['Иван', 'ИВАН'],
    ['Οδυσσέας', 'ΟΔΥΣΣΕΑΣ'],
    ['タロウ', 'ﾀﾛｳ'],
  ])('%s makes %s taken', async ([existingName, displayName], { server }) => {
    await createTestPlayer(server, { displayName: existingName });

    expect(await getSignUpOutcome(server, { displayName })).toBe('display_name_taken');
  });

  it.for([
    ['Иван', 'Игорь'],
    ['山田太郎', '山田次郎'],
    ['かとう', 'がとう'],
  ])('%s leaves %s free', async ([existingName, displayName], { server }) => {
    await createTestPlayer(server, { displayName: existingName });

    expect(await getSignUpOutcome(server, { displayName })).toBe('accepted');
  });

  it.for(['Deleted player', 'DELETED  PLAYER'])('reserves %s', async (displayName, { server }) => {
    expect(await getSignUpOutcome(server, { displayName })).toBe('display_name_taken');
  });

  it('gives a name to one of two concurrent applicants', async ({ server }) => {
    const outcomes = await Promise.all(
      [TEST_EMAIL, 'kim@example.com'].map((email) => getSignUpOutcome(server, {}, email)),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'display_name_taken']);
  });
});
