import type { RouteName, RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../context';
import type { Session, Viewer } from '../session';

export interface RouteCall<Input> {
  context: ServerContext;
  input: Input;
  ipAddress: string;
  /** Reading it throws on a public route. */
  readonly session: Session;
  /** Reading it throws on a public route, and on a `session` route before sign-up. */
  readonly viewer: Viewer;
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
