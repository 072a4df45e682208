import { parseApiError } from '@streetball/core/contract/api-error';
import { buildRouteRequest } from '@streetball/core/contract/route-request';
import { ROUTES, type RouteInput, type RouteName, type RouteOutput } from '@streetball/core/contract/routes';
import { onlineManager } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Platform } from '../platform/platform';
import { useRequiredContext } from '../required-context';

const REQUEST_TIMEOUT_MS = 10_000;

/** A call that received no answer from the API. It may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly code: 'no_connection' | 'timeout';

  constructor(code: NetworkError['code'], routeName: string) {
    super(`${routeName} failed: ${code}`);
    this.code = code;
  }
}

export interface ApiClient {
  /** Rejects with an ApiError or a NetworkError. */
  call: <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteOutput<Name>>;
}

export function createApiClient(platform: Platform, token: string | null, onUnauthenticated: () => void): ApiClient {
  async function sendRequest(name: RouteName, input: object): Promise<{ status: number; body: unknown }> {
    if (!onlineManager.isOnline()) throw new NetworkError('no_connection', name);
    const { path, ...init } = buildRouteRequest(ROUTES[name], input, token);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await platform.fetch(platform.apiUrl + path, { ...init, signal: controller.signal });
      // A body that is not JSON comes from a proxy or a captive portal, so it counts as no connection.
      return { status: response.status, body: await response.json() };
    } catch {
      const error = new NetworkError(controller.signal.aborted ? 'timeout' : 'no_connection', name);
      platform.errorReporter.reportFailedCall({ routeName: name, code: error.code });
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async call<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
      const { status, body } = await sendRequest(name, input);
      if (status < 300) return body as RouteOutput<Name>;
      const error = parseApiError(body, status);
      // Other refusals are expected outcomes of the rules. These two indicate a defect.
      if (status >= 500 || error.code === 'invalid_input') {
        platform.errorReporter.reportFailedCall({ routeName: name, code: error.code });
      }
      if (error.code === 'unauthenticated') onUnauthenticated();
      throw error;
    },
  };
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'SessionProvider');
}
