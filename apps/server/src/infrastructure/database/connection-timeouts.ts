import pg from 'pg';

/** Closes itself after a failure that PostgreSQL did not report. pg would keep it queued behind a timed-out query. */
class SelfClosingClient extends pg.Client {
  override query<Result>(...parameters: unknown[]): Result {
    const result: unknown = Reflect.apply(super.query.bind(this), this, parameters);
    // The callback form is used only by pool.query, which discards the client after any error.
    if (result instanceof Promise) {
      result.catch((error: unknown) => (error instanceof pg.DatabaseError ? undefined : this.end()));
    }
    return result as Result;
  }
}

/** Bounds what a connection that hangs can block. Operator commands run long statements and do not use these. */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 15_000,
  // PostgreSQL releases the row locks of a transaction whose instance is unreachable.
  idle_in_transaction_session_timeout: 15_000,
  // Applies when even the error of statement_timeout does not arrive.
  query_timeout: 16_000,
  // Finds an idle connection whose network path is gone before a request has to wait for it.
  keepAlive: true,
  keepAliveInitialDelayMillis: 5000,
  Client: SelfClosingClient,
};
