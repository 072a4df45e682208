import { buildRouteRequest } from '@streetball/core/contract/route-request';
import { ROUTES } from '@streetball/core/contract/routes';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { signInWithCode, SIGN_UP_INPUT } from '../../test/factories/auth';
import { createDirectChannel } from '../../test/factories/chat';
import { it } from '../../test/fixtures';
import {
  insertPlaceholder,
  KNOWN_MALFORMED_VALUES,
  listValuePaths,
  malformedValueArbitrary,
  PLACEHOLDER,
  replaceInJson,
  replaceInUrl,
} from '../../test/malformed-values';
import { ROUTE_CASES } from '../../test/route-cases/route-cases';
import { openSocket } from '../../test/test-socket';

// Set FUZZ_SEED to explore other values. A failure prints its seed and its counterexample.
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_RUN_COUNT = 20;

/** Runs `sendValue` with each known value at each path, and then with random ones. */
function assertForMalformedValues(paths: string[][], sendValue: (path: string[], valueJson: string) => Promise<void>) {
  const examples = paths.flatMap((path) => KNOWN_MALFORMED_VALUES.map((valueJson) => [path, valueJson]));
  const property = fc.asyncProperty(fc.constantFrom(...paths), malformedValueArbitrary, sendValue);
  return fc.assert(property, { seed: SEED, examples, numRuns: examples.length + RANDOM_RUN_COUNT, endOnFailure: true });
}

async function expectNoServerError(server, path: string, init: RequestInit = {}) {
  const response = await fetch(server.url + path, init);
  await response.arrayBuffer();
  expect(response.status).toBeLessThan(500);
  // A rate limit would keep later values from reaching the handler.
  if (response.status === 429) await server.database.deleteFrom('rateLimits').execute();
}

function sendToRoute(server, name: string, token: string, input: object, valueJson: string) {
  const { path, body, ...init } = buildRouteRequest(ROUTES[name], input, token);
  return expectNoServerError(server, replaceInUrl(path, valueJson), {
    ...init,
    body: body && replaceInJson(body, valueJson),
  });
}

describe('malformed input gives no server error', () => {
  const routeNames = Object.keys(ROUTES).filter((name) => Object.keys(ROUTES[name].input.entries).length > 0);

  it.for(routeNames)('in a field of %s', async (name, { server }) => {
    const { owner, input } = await ROUTE_CASES[name].arrange(server);
    const fields = Object.fromEntries(Object.keys(ROUTES[name].input.entries).map((key) => [key, input[key]]));

    await assertForMalformedValues(listValuePaths(fields), (path, valueJson) => {
      // A creating route answers a repeated id without reading the other fields.
      const freshId = fields.id && ROUTES[name].method === 'POST' ? { id: randomUUID() } : {};
      return sendToRoute(server, name, owner.token, insertPlaceholder({ ...fields, ...freshId }, path), valueJson);
    });
  });

  it('in a field of the first signUp of an account', async ({ server }) => {
    let client = await signInWithCode(server);
    let accountCount = 0;

    await assertForMalformedValues(listValuePaths(SIGN_UP_INPUT), async (path, valueJson) => {
      const input = insertPlaceholder({ ...SIGN_UP_INPUT, displayName: randomUUID().slice(0, 8) }, path);
      await sendToRoute(server, 'signUp', client.token, input, valueJson);
      const errorCode = await client.call('getProfile').catch((error) => error.code);
      if (errorCode !== 'profile_required') client = await signInWithCode(server, `jay${++accountCount}@example.com`);
    });
  });

  it('as a whole request body', async ({ server }) => {
    const { owner } = await ROUTE_CASES.updateProfile.arrange(server);
    const { path, ...init } = buildRouteRequest(ROUTES.updateProfile, {}, owner.token);

    await assertForMalformedValues([[]], (_, body) => expectNoServerError(server, path, { ...init, body }));
  });

  it.for([
    '/runs/',
    '/courts/',
    '/teams/',
    '/tournaments/',
    '/players/',
    '/matches/',
    '/calendar/',
    '/assets/',
    '/v1/',
  ])('in the path after %s', async (prefix, { server }) => {
    await assertForMalformedValues([[]], (_, valueJson) =>
      expectNoServerError(server, replaceInUrl(prefix + PLACEHOLDER, valueJson)),
    );
  });

  it.for(['email', 'code'])('in the %s field of the deletion form', async (field, { server }) => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const form = new URLSearchParams({ email: 'jay@example.com', code: '123456', [field]: PLACEHOLDER }).toString();

    await assertForMalformedValues([[]], async (_, valueJson) => {
      for (const path of ['/delete-account', '/delete-account/confirmation']) {
        await expectNoServerError(server, path, { method: 'POST', headers, body: replaceInUrl(form, valueJson) });
      }
    });
  });

  it.for(['authenticate', 'subscribe', 'sendMessage'])('in a field of a %s frame', async (type, { server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    const authenticateFrame = { type: 'authenticate', token: sender.token };
    const buildFrame = {
      authenticate: () => authenticateFrame,
      subscribe: () => ({ type, topics: [`player:${sender.id}`] }),
      sendMessage: () => ({ type, id: randomUUID(), channelId, text: 'Run it back?' }),
    }[type];

    await assertForMalformedValues(listValuePaths(buildFrame()), async (path, valueJson) => {
      const client = await openSocket(server);
      if (type !== 'authenticate') client.sendFrame(authenticateFrame);
      client.socket.send(replaceInJson(JSON.stringify(insertPlaceholder(buildFrame(), path)), valueJson));
      client.sendFrame({ type: 'ping' });
      client.socket.on('message', () => client.frames.at(-1).type === 'pong' && client.socket.close(1000));
      await client.closed;
      // Moves past the window of the message rate limit.
      server.clock.advanceTime(60_000);

      expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
    });
  });
});
