import type { Format } from '@streetball/core/rules/rating';
import { SIDES } from '@streetball/core/rules/score';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createChannel, setChannelMembers } from '../chat/channels';
import { publishMatchChange } from './match-events';
import { notifyNamedPlayers } from './match-notifications';
import { getMatchRecord } from './match-records';
import { getScheduledTimers } from './match-timers';
import { getLineupIds, getParticipantIds } from './participants';

export interface NewSide {
  competitorId: string;
  playerIds: string[];
}

interface NewMatch {
  id: string;
  offerId: string | null;
  format: Format;
  courtId: string;
  scheduledAt: Date;
  /** Side A is the poster of the offer. */
  sides: [NewSide, NewSide];
}

/**
 * Creates the match and its chat, and notifies the named players other than the captains. The caller has checked
 * eligibility, and notifies the representatives.
 */
export async function createMatch(
  transaction: TransactionContext,
  { sides: [sideA, sideB], ...columns }: NewMatch,
): Promise<{ id: string; channelId: string }> {
  const { database, now } = transaction;
  const { id, scheduledAt } = columns;
  const channelId = await createChannel(transaction, { kind: 'match', refId: id, memberIds: [] });
  await database
    .insertInto('matches')
    .values({
      ...columns,
      ...getScheduledTimers(scheduledAt, now),
      channelId,
      competitorIdA: sideA.competitorId,
      competitorIdB: sideB.competitorId,
      status: 'scheduled',
      createdAt: now,
    })
    .execute();
  const lineups = { a: sideA.playerIds, b: sideB.playerIds };
  await database
    .insertInto('matchPlayers')
    .values(SIDES.flatMap((side) => lineups[side].map((userId) => ({ matchId: id, userId, side }))))
    .execute();

  const match = await getMatchRecord(database, id);
  await setChannelMembers(transaction, channelId, getParticipantIds(match));
  for (const side of SIDES) await notifyNamedPlayers(transaction, match, side, getLineupIds(match, side));
  publishMatchChange(transaction, match);
  return { id, channelId };
}
