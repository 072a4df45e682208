import type { RouteName, RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Session, Viewer } from '../session';

export class RouteCall<Input> {
  constructor(
    readonly context: ServerContext,
    readonly input: Input,
    private readonly request: FastifyRequest,
  ) {}

  get ipAddress(): string {
    return this.request.ip;
  }

  /** Throws on a public route. */
  get session(): Session {
    if (!this.request.session) throw new Error(`Route ${this.request.routeOptions.url} is public and has no session`);
    return this.request.session;
  }

  /** Throws on a public route, and on a `session` route before sign-up. */
  get viewer(): Viewer {
    if (!this.session.viewer) throw new Error(`The session of route ${this.request.routeOptions.url} has no viewer`);
    return this.session.viewer;
  }
}

export interface RouteHandler {
  name: RouteName;
  handle: (call: RouteCall<never>) => Promise<unknown>;
}

/** Binds `handle` to an entry of the route table. Access, the rate limit and the input are checked before it runs. */
export function handleRoute<Name extends RouteName>(
  name: Name,
  handle: (call: RouteCall<RouteParsedInput<Name>>) => Promise<RouteOutput<Name>>,
): RouteHandler {
  return { name, handle };
}

/** Like handleRoute, for a route whose output is the empty object. */
export function handleCommandRoute<Name extends RouteName>(
  name: Name,
  handle: (call: RouteCall<RouteParsedInput<Name>>) => Promise<void>,
): RouteHandler {
  return { name, handle: (call) => handle(call).then(() => ({})) };
}
