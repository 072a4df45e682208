import pg from 'pg';
import type { Database } from './database';
import type { Statement } from './statement';

const MAX_BATCH_SIZE = 100;
// Below PostgreSQL's deadlock_timeout of 1 s, so a batch gives way before another transaction becomes the victim.
const BATCH_LOCK_TIMEOUT_MS = 100;
const NO_LOCK_TIMEOUT = 0;

export interface BatchValues {
  /** A JSON array. */
  inputsJson: string;
  /** The statement sets this as its lock_timeout. */
  lockTimeoutMs: number;
}

/** A write of several independent inputs. It returns one row per input, in their order. */
type BatchStatement<Row = unknown> = Statement<BatchValues, Row>;

export interface StatementBatcher {
  /** Resolves to the row of `input`. Inputs with the same `lockKey` write the same rows, and never share a batch. */
  executeStatement: <Row>(statement: BatchStatement<Row>, lockKey: string, input: object) => Promise<Row>;
}

interface PendingInput {
  lockKey: string;
  input: object;
  resolve: (row: unknown) => void;
  reject: (error: unknown) => void;
}

/** Sorts the batch by lock key, so that the batches of two instances rarely wait for each other. */
function splitQueue(queue: PendingInput[]): { batch: PendingInput[]; remainder: PendingInput[] } {
  const batchByLockKey = new Map<string, PendingInput>();
  const remainder: PendingInput[] = [];
  for (const pending of queue) {
    if (batchByLockKey.size === MAX_BATCH_SIZE || batchByLockKey.has(pending.lockKey)) remainder.push(pending);
    else batchByLockKey.set(pending.lockKey, pending);
  }
  const batch = [...batchByLockKey.values()].sort((first, second) => (first.lockKey < second.lockKey ? -1 : 1));
  return { batch, remainder };
}

/**
 * One batch of a statement is in flight at a time. Inputs that arrive meanwhile share the round trip and the commit of
 * the next one, so an idle server adds no delay.
 */
export function createStatementBatcher(database: Database): StatementBatcher {
  // A statement has an entry while one of its batches is in flight.
  const queues = new Map<BatchStatement, PendingInput[]>();

  async function writeInputs(statement: BatchStatement, batch: PendingInput[], lockTimeoutMs: number): Promise<void> {
    const inputsJson = JSON.stringify(batch.map(({ input }) => input));
    const rows = await statement(database, { inputsJson, lockTimeoutMs });
    batch.forEach(({ resolve }, index) => resolve(rows[index]));
  }

  async function writeBatch(statement: BatchStatement, batch: PendingInput[]): Promise<void> {
    try {
      await writeInputs(statement, batch, BATCH_LOCK_TIMEOUT_MS);
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) return batch.forEach(({ reject }) => reject(error));
      // PostgreSQL rolled the batch back. Outside the queue, an input that fails or waits for a lock affects no other.
      for (const pending of batch) writeInputs(statement, [pending], NO_LOCK_TIMEOUT).catch(pending.reject);
    }
  }

  async function drainQueue(statement: BatchStatement, queue: PendingInput[]): Promise<void> {
    queues.set(statement, queue);
    while (queue.length > 0) {
      const { batch, remainder } = splitQueue(queue.splice(0));
      queue.push(...remainder);
      await writeBatch(statement, batch);
    }
    queues.delete(statement);
  }

  return {
    executeStatement<Row>(statement: BatchStatement<Row>, lockKey: string, input: object) {
      return new Promise<Row>((resolve, reject) => {
        const pending = { lockKey, input, resolve: resolve as PendingInput['resolve'], reject };
        const queue = queues.get(statement);
        if (queue) queue.push(pending);
        else void drainQueue(statement, [pending]);
      });
    },
  };
}
