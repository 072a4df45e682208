import { ROUTES } from '@streetball/core/contract/routes';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';

async function fetchPaths(server) {
  return (await (await fetch(`${server.url}/v1/openapi.json`)).json()).paths;
}

describe('the OpenAPI document', () => {
  it('has one operation for each route', async ({ server }) => {
    const operations = Object.values(await fetchPaths(server)).flatMap(Object.values);

    expect(operations.map((operation) => operation.operationId).sort()).toEqual(Object.keys(ROUTES).sort());
  });

  it('describes path parameters', async ({ server }) => {
    expect((await fetchPaths(server))['/courts/{courtId}'].patch.parameters).toEqual([
      { name: 'courtId', in: 'path', required: true, schema: { type: 'string', format: 'uuid' } },
    ]);
  });

  it('describes required and optional query parameters', async ({ server }) => {
    expect((await fetchPaths(server))['/courts'].get.parameters).toMatchObject([
      { name: 'query', in: 'query', required: true },
      { name: 'lat', in: 'query', required: false, schema: { minimum: -90, maximum: 90 } },
      { name: 'lng', in: 'query', required: false },
    ]);
  });

  it('describes the limits of a request body', async ({ server }) => {
    const { schema } = (await fetchPaths(server))['/courts'].post.requestBody.content['application/json'];

    expect(schema.properties).toMatchObject({
      name: { type: 'string', minLength: 2, maxLength: 80 },
      hoopCount: { type: 'integer', minimum: 1, maximum: 12 },
    });
  });

  it('states the rate limit of a route', async ({ server }) => {
    expect((await fetchPaths(server))['/courts'].post['x-rate-limit']).toEqual({ maxCount: 50, windowMs: 86_400_000 });
  });

  it.for([
    ['/auth/codes', []],
    ['/courts', [{ session: [] }]],
  ])('gives POST %s the security requirement %j', async ([path, security], { server }) => {
    expect((await fetchPaths(server))[path].post.security).toEqual(security);
  });
});
