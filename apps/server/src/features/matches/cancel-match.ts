import type { Match } from '@streetball/core/contract/matches';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertMatchUnstarted, changeMatch } from './match-lock';
import { getRepresentedSide } from './participants';
import { voidMatch } from './void-match';

export function cancelMatch(context: ServerContext, viewer: Viewer, matchId: string): Promise<Match> {
  return changeMatch(context, viewer, matchId, async (transaction, match) => {
    getRepresentedSide(match, viewer.id);
    if (match.voidReason === 'cancelled') return;
    assertMatchUnstarted(match, transaction.now);
    await voidMatch(transaction, match, 'cancelled', viewer.id);
  });
}
