import { isMatchUnstarted } from '@streetball/core/rules/matches';
import { getRosterRefusalReason } from '@streetball/core/rules/teams';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { retireCompetitor } from '../ratings/rating-rows';
import { findRosters, isMember } from '../teams/roster-queries';
import { removeFromLineup, syncMatchChannel } from './lineups';
import { buildCompetitorSql } from './match-conditions';
import { lockOpenMatches } from './match-lock';
import { getLineupIds } from './participants';
import { voidUnstartedMatches } from './void-unstarted-matches';

/**
 * Call this with the team locked, after a member has left or the captaincy has passed. A roster that may no longer
 * play ranked loses its unstarted matches, departed members leave unstarted lineups, the chats of open matches follow
 * the captaincy, and an archived team leaves the leaderboard.
 */
export async function applyRosterChangeToMatches(transaction: TransactionContext, teamId: string): Promise<void> {
  const [roster] = await findRosters(transaction, [teamId]);
  if (!roster || getRosterRefusalReason(roster.members)) await voidUnstartedMatches(transaction, '3v3', teamId);

  for (const match of await lockOpenMatches(transaction, buildCompetitorSql('3v3', teamId))) {
    const side = match.competitorIdA === teamId ? 'a' : 'b';
    const departedIds = getLineupIds(match, side).filter((id) => !roster || !isMember(roster, id));
    if (departedIds.length > 0 && isMatchUnstarted(match, transaction.now)) {
      await removeFromLineup(transaction, match, side, departedIds);
    } else {
      await syncMatchChannel(transaction, match.id);
    }
  }
  if (!roster) await retireCompetitor(transaction, '3v3', teamId);
}
