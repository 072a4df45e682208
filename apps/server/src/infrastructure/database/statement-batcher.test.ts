import { expect, it } from 'vitest';
import { createStatementBatcher } from './statement-batcher';

/** Sends each lock key as an input, and resolves to the batches that the statement received. */
async function listBatches(lockKeys: string[]) {
  const batches: string[][] = [];
  async function recordBatch(_database, { inputsJson }) {
    const batch = JSON.parse(inputsJson).map((input) => input.lockKey);
    batches.push(batch);
    return batch;
  }
  const batcher = createStatementBatcher(undefined);
  await Promise.all(lockKeys.map((lockKey) => batcher.executeStatement(recordBatch, lockKey, { lockKey })));
  return batches;
}

it('writes the inputs that arrive during a batch together, in the order of their lock keys', async () => {
  expect(await listBatches(['d', 'c', 'a', 'b'])).toEqual([['d'], ['a', 'b', 'c']]);
});

it('defers an input whose lock key is already in the batch', async () => {
  expect(await listBatches(['a', 'b', 'b', 'c'])).toEqual([['a'], ['b', 'c'], ['b']]);
});

it('limits a batch to 100 inputs', async () => {
  const batches = await listBatches(Array.from({ length: 102 }, (_, index) => String(index)));

  expect(batches.map((batch) => batch.length)).toEqual([1, 100, 1]);
});

it('rejects every input of a batch whose connection fails', async () => {
  const batcher = createStatementBatcher(undefined);
  const failConnection = () => Promise.reject(new Error('Connection terminated'));

  const results = await Promise.allSettled(
    ['a', 'b', 'c'].map((key) => batcher.executeStatement(failConnection, key, {})),
  );

  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected', 'rejected']);
});
