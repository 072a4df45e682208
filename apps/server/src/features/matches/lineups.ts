import type { Side } from '@streetball/core/rules/score';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { setChannelMembers } from '../chat/channels';
import { publishMatchChange } from './match-events';
import { getOpponentName, notifyNamedPlayers, notifyRepresentative } from './match-notifications';
import { getMatchRecord, type MatchRecord } from './match-records';
import { getLineupIds, getParticipantIds } from './participants';

/** Makes the chat follow the lineups and the captains of a locked match. */
export async function syncMatchChannel(transaction: TransactionContext, matchId: string): Promise<void> {
  const match = await getMatchRecord(transaction.database, matchId);
  await setChannelMembers(transaction, match.channelId, getParticipantIds(match));
  publishMatchChange(transaction, match);
}

export async function replaceLineup(
  transaction: TransactionContext,
  match: MatchRecord,
  side: Side,
  playerIds: string[],
): Promise<void> {
  const { database } = transaction;
  const matchId = match.id;
  await database
    .deleteFrom('matchPlayers')
    .where((where) => where.and({ matchId, side }))
    .execute();
  if (playerIds.length > 0) {
    await database
      .insertInto('matchPlayers')
      .values(playerIds.map((userId) => ({ matchId, userId, side })))
      .execute();
  }

  const previousIds = getLineupIds(match, side);
  const addedIds = playerIds.filter((id) => !previousIds.includes(id));
  await notifyNamedPlayers(transaction, match, side, addedIds);
  transaction.publishAccountChange(previousIds, 'account:ranked');
  await syncMatchChannel(transaction, matchId);
}

/** Removes players who withdrew or left the team, and asks the captain for replacements. */
export async function removeFromLineup(
  transaction: TransactionContext,
  match: MatchRecord,
  side: Side,
  removedIds: string[],
): Promise<void> {
  const remainingIds = getLineupIds(match, side).filter((id) => !removedIds.includes(id));
  await replaceLineup(transaction, match, side, remainingIds);
  await notifyRepresentative(transaction, match, side, {
    title: 'Your lineup is a player short',
    body: `A player dropped out of the match vs ${getOpponentName(match, side)}. Name a replacement before the start.`,
  });
}
