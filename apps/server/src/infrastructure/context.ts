import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { ServerConfig } from './config/server-config';
import { SERVER_TIMEOUTS } from './database/connection-timeouts';
import { createDatabase, createPool, type Database } from './database/database';
import { createStatementBatcher, type StatementBatcher } from './database/statement-batcher';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/push-sender';
import { createEventPublisher, type EventPublisher } from './realtime/event-publisher';

/** What an entry point constructs and passes in. */
export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
}

/** The first parameter of every use case. */
export interface ServerContext extends ServerDependencies {
  pool: pg.Pool;
  database: Database;
  statementBatcher: StatementBatcher;
  eventPublisher: EventPublisher;
  rateLimiter: RateLimiter;
}

/** The first parameter of a query that depends on the current time. A TransactionContext satisfies it. */
export interface QueryContext {
  database: Database;
  now: Date;
}

export function createContext(dependencies: ServerDependencies): ServerContext {
  const { config, logger } = dependencies;
  const pool = createPool(
    config.databaseUrl,
    (error) => logger.warn({ error }, 'database connection failed'),
    SERVER_TIMEOUTS,
  );
  const database = createDatabase(pool);
  return {
    ...dependencies,
    pool,
    database,
    statementBatcher: createStatementBatcher(database),
    eventPublisher: createEventPublisher(pool, logger),
    rateLimiter: createRateLimiter(pool, config.hashSecret),
  };
}

export function createQueryContext({ database, clock }: ServerContext): QueryContext {
  return { database, now: clock.getNow() };
}
