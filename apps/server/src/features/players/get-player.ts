import { ApiError } from '@streetball/core/contract/api-error';
import type { ActivePlayerPage, PlayerPage } from '@streetball/core/contract/players';
import { RUN_DURATION_MS } from '@streetball/core/rules/runs';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBySql } from '../blocks/block-queries';
import { listMatchHistory } from '../matches/match-lists';
import { countDisputeVoids } from '../matches/match-statistics';
import { findHeldCrowns } from '../ratings/crowns';
import { getRatingOverview } from '../ratings/rating-overview';
import { listMyRuns } from '../runs/run-summaries';
import { findPlayerTitles } from '../tournaments/titles';
import { listMyTournaments } from '../tournaments/tournament-summaries';
import { findPublicPlayers } from './public-players';

const RECENT_MATCH_COUNT = 5;

async function countPlayedRuns({ database, now }: QueryContext, playerId: string): Promise<number> {
  const { runCount } = await database
    .selectFrom('runPlayers')
    .innerJoin('runs', 'runs.id', 'runPlayers.runId')
    .select(({ fn }) => fn.countAll<number>().as('runCount'))
    .where('userId', '=', playerId)
    .where('cancelledAt', 'is', null)
    .where('startsAt', '<=', new Date(now.getTime() - RUN_DURATION_MS))
    .executeTakeFirstOrThrow();
  return runCount;
}

async function getSchedule(context: QueryContext, viewer: Viewer): Promise<ActivePlayerPage['schedule']> {
  return { runs: await listMyRuns(context, viewer), tournaments: await listMyTournaments(context, viewer) };
}

/**
 * The page is the same whatever the player's age and whether they have blocked the viewer. A message or a challenge
 * that either one prevents is refused only when it is sent, with the same error for both causes.
 */
export async function getPlayer(context: QueryContext, viewer: Viewer, playerId: string): Promise<PlayerPage> {
  const { database, now } = context;
  const account = await database
    .selectFrom('users')
    .select([
      'deletedAt',
      'suspendedAt',
      'sixteenthBirthdayAt',
      buildBlockedBySql('users.id', viewer.id).as('isBlocked'),
    ])
    .where('id', '=', playerId)
    .executeTakeFirst();
  const [player] = await findPublicPlayers(context, viewer, [playerId]);
  if (!account || !player) throw new ApiError('not_found', `Player ${playerId} does not exist`);
  if (account.deletedAt) return { status: 'deleted', id: playerId };
  const { isBlocked } = account;
  if (account.suspendedAt) return { status: 'suspended', id: playerId, displayName: player.displayName, isBlocked };

  const isSelf = playerId === viewer.id;
  // A title names a court. A player under 16 holds one only after a corrected birth date.
  const areTitlesVisible = isSelf || account.sixteenthBirthdayAt <= now;
  const [rating, history, crowns, titles, runCount, disputeVoidCount, schedule] = await Promise.all([
    getRatingOverview(context, '1v1', playerId),
    listMatchHistory(context, viewer, { kind: 'player', id: playerId }, RECENT_MATCH_COUNT),
    findHeldCrowns(context, playerId),
    areTitlesVisible ? findPlayerTitles(database, playerId) : [],
    countPlayedRuns(context, playerId),
    countDisputeVoids(database, 'player', playerId),
    isSelf ? getSchedule(context, viewer) : null,
  ]);
  return {
    status: 'active',
    ...player,
    isSelf,
    isBlocked,
    rating,
    runCount,
    disputeVoidCount,
    crowns,
    titles,
    recentMatches: history.matches,
    hasMoreMatches: history.nextCursor !== null,
    schedule,
  };
}
