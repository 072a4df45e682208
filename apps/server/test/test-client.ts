import { parseApiError } from '@streetball/core/contract/api-error';
import { buildRouteRequest } from '@streetball/core/contract/route-request';
import { ROUTES, type RouteInput, type RouteName, type RouteOutput } from '@streetball/core/contract/routes';
import assert from 'node:assert/strict';
import * as v from 'valibot';

/** Calls the API over HTTP. A refusal rejects with an ApiError. */
export function createTestClient(baseUrl: string, token: string | null) {
  return {
    token,
    async call<Name extends RouteName>(name: Name, input = {} as RouteInput<Name>): Promise<RouteOutput<Name>> {
      const { path, ...init } = buildRouteRequest(ROUTES[name], input, token);
      const response = await fetch(baseUrl + path, init);
      const body = await response.json();
      if (!response.ok) throw parseApiError(body, response.status);
      // Parsing removes undeclared keys, so this comparison fails when a response leaks a field.
      assert.deepEqual(body, v.parse(ROUTES[name].output, body), `${name} returned a field outside its output schema`);
      return body;
    },
  };
}
