import { ApiError } from '@streetball/core/contract/api-error';
import { ERROR_STATUSES } from '@streetball/core/contract/error-codes';
import { API_PREFIX } from '@streetball/core/contract/route-definition';
import { ROUTES, type RouteInput, type RouteName, type RouteOutput } from '@streetball/core/contract/routes';
import * as v from 'valibot';

/** A handler returns the route's output, or throws an ApiError. Path and query values arrive as strings. */
export type RouteHandlers = {
  [Name in RouteName]?: (input: RouteInput<Name>) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

function matchRoute(method: string, pathname: string) {
  const matches = Object.entries(ROUTES).flatMap(([name, route]) => {
    const pattern = new RegExp(`^${API_PREFIX}${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = route.method === method && pattern.exec(pathname);
    return match ? [{ name, parameters: { ...match.groups } }] : [];
  });
  // A literal segment takes precedence over a parameter, as in Fastify.
  return matches.sort(
    (first, second) => Object.keys(first.parameters).length - Object.keys(second.parameters).length,
  )[0];
}

/** Stands in for `fetch`. Outputs are checked against the contract, and a route without a handler is not found. */
export class FakeApi {
  readonly calls: { name: string; input: unknown }[] = [];
  readonly handlers: RouteHandlers;

  constructor(handlers: RouteHandlers) {
    this.handlers = handlers;
  }

  getInputs(name: RouteName) {
    return this.calls.filter((call) => call.name === name).map((call) => call.input);
  }

  fetch = async (url: string, { method, body }: RequestInit) => {
    const { pathname, searchParams } = new URL(url);
    const { name, parameters } = matchRoute(method, pathname);
    const input = { ...Object.fromEntries(searchParams), ...JSON.parse(String(body ?? '{}')), ...parameters };
    this.calls.push({ name, input });
    try {
      if (!this.handlers[name]) throw new ApiError('not_found', `The test has no handler for ${name}`);
      const output = v.parse(ROUTES[name].output, await this.handlers[name](input));
      return { status: 200, json: async () => output };
    } catch (error) {
      if (error instanceof v.ValiError) console.error(`Invalid fixture for ${name}:\n${v.summarize(error.issues)}`);
      if (!(error instanceof ApiError)) throw error;
      return { status: ERROR_STATUSES[error.code], json: async () => error.toBody() };
    }
  };
}
