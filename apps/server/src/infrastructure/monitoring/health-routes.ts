import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

/** `/health` does not depend on the database, so that an outage does not make a supervisor restart every instance. */
export function registerHealthRoutes(http: FastifyInstance, { pool, logger }: ServerContext): void {
  http.get('/health', () => ({ status: 'ok' }));

  http.get('/ready', async (_request, reply) => {
    try {
      await pool.query('select 1');
      return { status: 'ok' };
    } catch (error) {
      logger.warn({ error }, 'readiness check failed');
      return reply.status(503).send({ status: 'database_unavailable' });
    }
  });
}
