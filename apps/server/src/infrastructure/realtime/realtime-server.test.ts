import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { runTransaction } from '../database/transaction';

function publishChanges(server, topics) {
  return runTransaction(server.context, async (transaction) => transaction.publishChange(...topics));
}

function terminateListenConnections(server) {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'streetball-listener'
  `.execute(server.database);
}

describe('publishing', () => {
  it('reaches a subscriber on another instance', async ({ server, secondServer }) => {
    const client = await connectSocket(secondServer, await createTestPlayer(server), ['area:1-1']);

    await publishChanges(server, ['area:1-1']);

    expect(await client.waitForFrame({ type: 'changed' })).toEqual({ type: 'changed', topic: 'area:1-1' });
  });

  it('skips a topic that a later subscribe frame has dropped', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server), ['area:1-1']);
    await client.subscribe(['area:2-2']);

    await publishChanges(server, ['area:1-1', 'area:2-2']);

    expect((await client.waitForFrame({ type: 'changed' })).topic).toBe('area:2-2');
  });

  it('sends nothing for a transaction that rolls back', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server), ['area:1-1', 'area:2-2']);

    const rollback = runTransaction(server.context, async (transaction) => {
      transaction.publishChange('area:1-1');
      throw new Error('rollback');
    });
    await expect(rollback).rejects.toThrow('rollback');
    await publishChanges(server, ['area:2-2']);

    expect((await client.waitForFrame({ type: 'changed' })).topic).toBe('area:2-2');
  });

  it('delivers events that total more than 8,000 bytes, in order', async ({ server }) => {
    const topics = Array.from({ length: 100 }, () => `run:${randomUUID()}`);
    const client = await connectSocket(server, await createTestPlayer(server), topics);

    await publishChanges(server, topics);

    await expect.poll(() => client.frames.flatMap((frame) => frame.topic ?? [])).toEqual(topics);
  });

  it('delivers an event whose recipients total more than 8,000 bytes', async ({ server }) => {
    const player = await createTestPlayer(server);
    const client = await connectSocket(server, player);
    const userIds = [...Array.from({ length: 1000 }, () => randomUUID()), player.id];

    await runTransaction(server.context, async (transaction) =>
      transaction.publishAccountChange(userIds, 'account:runs'),
    );

    expect((await client.waitForFrame({ type: 'changed' })).topic).toBe('account:runs');
  });
});

describe('a lost LISTEN connection', () => {
  it('makes the clients resynchronise', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));

    await terminateListenConnections(server);

    expect(await client.waitForFrame({}, 2)).toEqual({ type: 'resync' });
  });

  it('is restored for later events', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server), ['area:1-1']);
    await terminateListenConnections(server);
    await client.waitForFrame({ type: 'resync' });

    await publishChanges(server, ['area:1-1']);

    expect((await client.waitForFrame({ type: 'changed' })).topic).toBe('area:1-1');
  });

  it('closes a socket whose revocation was missed', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));
    await server.database.deleteFrom('sessions').execute();

    await terminateListenConnections(server);

    expect(await client.closed).toBe(4401);
  });
});
