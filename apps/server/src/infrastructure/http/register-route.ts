import { ApiError } from '@streetball/core/contract/api-error';
import { API_PREFIX, type RouteAccess, type RouteDefinition } from '@streetball/core/contract/route-definition';
import { ROUTES } from '@streetball/core/contract/routes';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Session, TokenAuthenticator } from '../session';
import { getBearerToken } from './bearer-token';
import { getClientNetwork } from './client-network';
import { createInputParser } from './parse-input';
import { RouteCall, type RouteHandler } from './route-handler';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

function assertAccess(access: RouteAccess, session: Session | null): void {
  if (!session) throw new ApiError('unauthenticated', 'Authorization header must hold a valid Bearer session token');
  if (access === 'session') return;
  if (!session.viewer) throw new ApiError('profile_required', 'The session has no profile; call signUp first');
  if (access === 'moderator' && !session.viewer.isModerator) {
    throw new ApiError('forbidden', 'The route requires the moderator role');
  }
}

export function registerRoute(
  http: FastifyInstance,
  context: ServerContext,
  authenticateToken: TokenAuthenticator,
  { name, handle }: RouteHandler,
): void {
  const route: RouteDefinition = ROUTES[name];
  const { access = 'player', rateLimit } = route;
  const parseInput = createInputParser(route);

  async function authorizeRequest(request: FastifyRequest): Promise<void> {
    const token = getBearerToken(request);
    request.session = token === undefined ? null : await authenticateToken(context, token);
    assertAccess(access, request.session);
  }

  http.route({
    method: route.method,
    url: API_PREFIX + route.path,
    // onRequest precedes body parsing, so the body of an unauthenticated request is never read.
    onRequest: access === 'public' ? [] : authorizeRequest,
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const input = parseInput(request);
      if (rateLimit) {
        const subject = request.session?.viewer?.id ?? getClientNetwork(request.ip);
        await context.rateLimiter.consume({ name, ...rateLimit }, subject);
      }
      // handleRoute typed the handler with the output of the schema that has just parsed this input.
      return handle(new RouteCall(context, input as never, request));
    },
  });
}
