import type { FastifyRequest } from 'fastify';

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
