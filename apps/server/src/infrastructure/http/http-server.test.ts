import { ROUTES } from '@streetball/core/contract/routes';
import { buildRouteRequest } from '@streetball/core/contract/route-request';
import { describe, expect, onTestFinished } from 'vitest';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { createTestClient } from '../../../test/test-client';
import { createServer } from '../../create-server';
import { FEATURES } from '../../features/features';

function postBody(server, body: string, contentType = 'application/json') {
  return fetch(`${server.url}/v1/auth/codes`, { method: 'POST', headers: { 'content-type': contentType }, body });
}

describe('the route table', () => {
  it('has exactly one handler for each route', () => {
    const handlerNames = FEATURES.flatMap((feature) => feature.routes ?? []).map((handler) => handler.name);

    expect(handlerNames.sort()).toEqual(Object.keys(ROUTES).sort());
  });

  it.for([[null], ['unknown-token']])('refuses every non-public route to the token %s', async ([token], { server }) => {
    const names = Object.keys(ROUTES).filter((name) => ROUTES[name].access !== 'public');

    const statuses = {};
    for (const name of names) {
      const { path, ...init } = buildRouteRequest(ROUTES[name], {}, token);
      statuses[name] = (await fetch(server.url + path, init)).status;
    }

    expect(statuses).toEqual(Object.fromEntries(names.map((name) => [name, 401])));
  });
});

describe('errors', () => {
  it.for([
    ['{"email":', 'application/json', 400, 'invalid_input'],
    ['[]', 'application/json', 400, 'invalid_input'],
    ['<email/>', 'text/xml', 400, 'invalid_input'],
    [JSON.stringify({ email: 'x'.repeat(32_768) }), 'application/json', 413, 'payload_too_large'],
  ])('answers body %# with a JSON error', async ([body, contentType, status, code], { server }) => {
    const response = await postBody(server, body, contentType);

    expect({ status: response.status, ...(await response.json()) }).toMatchObject({ status, code });
  });

  it('names the field, the expected value and the received value', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(createTestCourt(player, { hoopCount: 13 })).rejects.toThrow('hoopCount: expected <=12, received 13');
  });

  it('answers an unknown path with not_found', async ({ server }) => {
    expect(await (await fetch(`${server.url}/v1/unknown`)).json()).toMatchObject({ code: 'not_found' });
  });

  it('names the address when the port is in use', async ({ server }) => {
    const secondServer = createServer(server);
    onTestFinished(() => secondServer.stop());
    const port = Number(new URL(server.url).port);

    await expect(secondServer.start({ host: '127.0.0.1', port })).rejects.toThrow(`Cannot listen on 127.0.0.1:${port}`);
  });
});

describe('headers', () => {
  it.for(['/v1/me', '/health', '/unknown'])('%s has the security headers', async (path, { server }) => {
    const { headers } = await fetch(server.url + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  });

  it('forbids caching of an API response', async ({ server }) => {
    const { token } = await createTestPlayer(server);

    const { headers } = await fetch(`${server.url}/v1/me`, { headers: { authorization: `Bearer ${token}` } });

    expect(headers.get('cache-control')).toBe('no-store');
  });
});

describe('a write rate limit', () => {
  async function exhaustCourtLimit(player) {
    for (let index = 0; index < 50; index++) await createTestCourt(player, getPositionNorth(100 * (index + 1)));
  }

  it('is shared by all instances', async ({ server, secondServer }) => {
    const player = await createTestPlayer(server);
    await exhaustCourtLimit(player);

    await expect(createTestCourt(createTestClient(secondServer.url, player.token))).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: expect.any(Number) },
    });
  });

  it('does not affect another player at the same IP address', async ({ server }) => {
    await exhaustCourtLimit(await createTestPlayer(server));

    expect(await createTestCourt(await createTestPlayer(server))).toMatchObject({ name: 'Riverside Park' });
  });
});
