import { ApiError } from '@streetball/core/contract/api-error';
import { SECOND_MS } from '@streetball/core/rules/durations';
import type { FastifyInstance } from 'fastify';
import { promisify } from 'node:util';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context';
import { createKeyedHash } from '../hashing';
import { getBearerToken } from '../http/bearer-token';

const DUE_JOB_COUNT_QUERY = `
  select count(*) from graphile_worker.jobs where run_at <= now() and locked_at is null and attempts < max_attempts
`;

function registerGauge(registry: Registry, name: string, help: string, getValue: () => Promise<number> | number): void {
  new Gauge({
    name,
    help,
    registers: [registry],
    async collect() {
      this.set(await getValue());
    },
  });
}

function registerGauges(registry: Registry, http: FastifyInstance, { pool }: ServerContext): void {
  const countConnections = promisify(http.server.getConnections.bind(http.server));
  registerGauge(registry, 'http_connections', 'Open client connections, WebSockets included', countConnections);
  registerGauge(registry, 'database_connections', 'Open connections of the pool', () => pool.totalCount);
  registerGauge(registry, 'database_waiting_queries', 'Queries that wait for a connection', () => pool.waitingCount);
  // NaN during a database outage, when the other metrics matter most.
  registerGauge(registry, 'jobs_due', 'Jobs that are due and wait for a worker, on all instances', () =>
    pool.query<{ count: number }>(DUE_JOB_COUNT_QUERY).then(
      ({ rows }) => rows[0]?.count ?? 0,
      () => NaN,
    ),
  );
}

/** Serves Prometheus metrics at `/metrics` to clients that present `metricsToken`. */
export function registerMetrics(http: FastifyInstance, context: ServerContext, metricsToken: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauges(registry, http, context);
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to respond, by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  // Comparing keyed hashes keeps the comparison time independent of the token.
  const { hashSecret } = context.config;
  http.get('/metrics', async (request, reply) => {
    if (createKeyedHash(hashSecret, getBearerToken(request) ?? '') !== createKeyedHash(hashSecret, metricsToken)) {
      throw new ApiError('unauthenticated', 'Authorization header must hold METRICS_TOKEN as a Bearer token');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
