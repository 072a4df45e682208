import { buildRouteRequest } from '@streetball/core/contract/route-request';
import { ROUTES, type RouteName } from '@streetball/core/contract/routes';
import { startConfiguredServer } from './configured-server';
import type { TestServer } from './test-server';

/** Another instance that treats the test as a trusted proxy, so that a test can choose the client's IP address. */
export function startProxiedServer(server: TestServer) {
  return startConfiguredServer(server, { trustedProxies: ['127.0.0.1'] });
}

/** Calls a public route with an X-Forwarded-For header. Resolves to the error code, or to `ok`. */
export async function callFromAddress(server: TestServer, ipAddress: string, name: RouteName, input: object) {
  const { path, headers, ...init } = buildRouteRequest(ROUTES[name], input, null);
  const response = await fetch(server.url + path, { ...init, headers: { ...headers, 'x-forwarded-for': ipAddress } });
  return (await response.json()).code ?? 'ok';
}
