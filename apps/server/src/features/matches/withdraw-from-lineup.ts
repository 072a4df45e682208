import { ApiError } from '@streetball/core/contract/api-error';
import type { Match } from '@streetball/core/contract/matches';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { removeFromLineup } from './lineups';
import { assertMatchUnstarted, changeMatch } from './match-lock';
import { findLineupSide } from './participants';

/** Does nothing for a viewer who is not in a lineup, so that a retry succeeds. */
export function withdrawFromMatchLineup(context: ServerContext, viewer: Viewer, matchId: string): Promise<Match> {
  return changeMatch(context, viewer, matchId, async (transaction, match) => {
    if (match.format === '1v1') throw new ApiError('forbidden', `Match ${matchId} is 1v1 and has no lineup`);
    const side = findLineupSide(match, viewer.id);
    if (!side) return;
    assertMatchUnstarted(match, transaction.now);
    await removeFromLineup(transaction, match, side, [viewer.id]);
  });
}
