import { ApiError } from '@streetball/core/contract/api-error';
import type { Match } from '@streetball/core/contract/matches';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { getOppositeSide } from '@streetball/core/rules/score';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { assertLineup, lockRankedRoster } from '../teams/ranked-eligibility';
import { getMatch } from './get-match';
import { replaceLineup } from './lineups';
import { assertMatchUnstarted, lockMatch } from './match-lock';
import { getOpponentName, notifyPlayers } from './match-notifications';
import { getMatchRecord } from './match-records';
import { getLineupIds, getRepresentedSide, getSideParticipantIds } from './participants';

export function setMatchLineup(
  context: ServerContext,
  viewer: Viewer,
  { matchId, playerIds }: RouteParsedInput<'setMatchLineup'>,
): Promise<Match> {
  return runTransaction(context, async (transaction) => {
    // The team is locked before the match, in the same order as a roster change.
    const unlockedMatch = await getMatchRecord(transaction.database, matchId);
    const side = getRepresentedSide(unlockedMatch, viewer.id);
    if (unlockedMatch.format === '1v1') throw new ApiError('forbidden', `Match ${matchId} is 1v1 and has no lineup`);
    const roster = await lockRankedRoster(transaction, unlockedMatch.sides[side].competitor.id, viewer.id);
    const match = await lockMatch(transaction, matchId);

    assertMatchUnstarted(match, transaction.now);
    assertLineup(roster, playerIds);
    const opponentId = getSideParticipantIds(match, getOppositeSide(side)).find((id) => playerIds.includes(id));
    if (opponentId) throw new ApiError('rosters_overlap', `Player ${opponentId} is on the other side of the match`);

    await replaceLineup(transaction, match, side, playerIds);
    const recipientIds = getLineupIds(match, side).filter((id) => !playerIds.includes(id) && id !== viewer.id);
    await notifyPlayers(
      transaction,
      match,
      { side, recipientIds },
      { title: 'Lineup changed', body: `You’re no longer playing in the match vs ${getOpponentName(match, side)}.` },
    );
    return getMatch(transaction, viewer, matchId);
  });
}
