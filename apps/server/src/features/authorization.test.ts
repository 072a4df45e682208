import { ApiError } from '@streetball/core/contract/api-error';
import { ROUTES } from '@streetball/core/contract/routes';
import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../test/factories/players';
import { it } from '../../test/fixtures';
import { ROUTE_CASES } from '../../test/route-cases/route-cases';

const PUBLIC_ROUTE_NAMES = ['requestSignInCode', 'signIn'];

/** Resolves to the error code or to `ok`. A response that contains the email of `owner` resolves to `email_leaked`. */
async function getOutcome(client, name, { owner, input }) {
  try {
    const response = await client.call(name, input);
    return client !== owner && JSON.stringify(response).includes(owner.email) ? 'email_leaked' : 'ok';
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** Leaves the sessions, so that the refusal does not depend on their revocation. */
function setSuspension(server, player, suspendedAt: Date | null) {
  return server.database.updateTable('users').set({ suspendedAt }).where('id', '=', player.id).execute();
}

it('has an authorization case for every route', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(Object.keys(ROUTES).sort());
});

it('declares only the sign-in routes as public', () => {
  expect(Object.keys(ROUTES).filter((name) => ROUTES[name].access === 'public')).toEqual(PUBLIC_ROUTE_NAMES);
});

describe.for(PUBLIC_ROUTE_NAMES)('%s', (name) => {
  it('accepts a request without a session', async ({ server }) => {
    expect(await getOutcome(server.anonymous, name, await ROUTE_CASES[name].arrange(server))).toBe('ok');
  });
});

describe.for(Object.keys(ROUTE_CASES).filter((name) => !PUBLIC_ROUTE_NAMES.includes(name)))('%s', (name) => {
  const { arrange, other, blocked } = ROUTE_CASES[name];

  it('accepts its owner only with the session of an active account', async ({ server }) => {
    const arrangement = await arrange(server);
    const { owner } = arrangement;

    const noSession = await getOutcome(server.anonymous, name, arrangement);
    await setSuspension(server, owner, server.clock.getNow());
    const suspended = await getOutcome(owner, name, arrangement);
    await setSuspension(server, owner, null);
    const active = await getOutcome(owner, name, arrangement);

    expect({ noSession, suspended, active }).toEqual({
      noSession: 'unauthenticated',
      suspended: 'unauthenticated',
      active: 'ok',
    });
  });

  it(`answers another player with ${other}`, async ({ server }) => {
    const arrangement = await arrange(server);

    expect(await getOutcome(await createTestPlayer(server), name, arrangement)).toBe(other);
  });

  it(`answers a blocked player with ${blocked}`, async ({ server }) => {
    const arrangement = await arrange(server);
    const blockedPlayer = await createTestPlayer(server);
    await (arrangement.blocker ?? arrangement.owner).call('blockPlayer', { playerId: blockedPlayer.id });

    expect(await getOutcome(blockedPlayer, name, arrangement)).toBe(blocked);
  });
});
