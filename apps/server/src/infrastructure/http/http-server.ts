import { ApiError } from '@streetball/core/contract/api-error';
import { ERROR_STATUSES } from '@streetball/core/contract/error-codes';
import { API_PREFIX } from '@streetball/core/contract/route-definition';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import { registerHealthRoutes } from '../monitoring/health-routes';
import { registerMetrics } from '../monitoring/metrics';
import type { TokenAuthenticator } from '../session';
import { buildOpenApiDocument } from './openapi';
import { registerRoute } from './register-route';
import { registerSecurityHeaders } from './security-headers';

const MAX_BODY_BYTES = 32_768;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', `The request body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', 'Unexpected server error');
}

function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  return reply.status(ERROR_STATUSES[error.code]).send(error.toBody());
}

export function createHttpServer(
  context: ServerContext,
  features: Feature[],
  authenticateToken: TokenAuthenticator,
): FastifyInstance {
  const { logger, config } = context;
  // Fastify's own logger stays off: it records URLs, which can contain coordinates and search text.
  const http = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: (error, _request, reply) => void sendError(reply, convertToApiError(error)),
  });
  http.decorateRequest('session', null);
  registerSecurityHeaders(http);
  registerHealthRoutes(http, context);
  if (config.metricsToken !== null) registerMetrics(http, context, config.metricsToken);

  http.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, session } = request;
    const durationMs = Math.round(reply.elapsedTime);
    const userId = session?.viewer?.id;
    logger.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs, userId }, 'request');
    done();
  });

  http.setErrorHandler((error: FastifyError, request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'internal_error') {
      logger.error({ error, route: request.routeOptions.url, userId: request.session?.viewer?.id }, 'request failed');
    }
    return sendError(reply, apiError);
  });
  http.setNotFoundHandler((request, reply) =>
    sendError(reply, new ApiError('not_found', `No ${request.method} route matches the path`)),
  );

  let openApiDocument: object | undefined;
  http.get(`${API_PREFIX}/openapi.json`, () => (openApiDocument ??= buildOpenApiDocument(config.publicUrl)));
  for (const { routes = [], registerPages } of features) {
    for (const handler of routes) registerRoute(http, context, authenticateToken, handler);
    if (registerPages) http.register(async (scope) => registerPages(scope, context));
  }
  return http;
}
