import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { TeamLineup } from '@streetball/core/contract/offers';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { getRematchSlots } from '@streetball/core/rules/offers';
import { getOppositeSide } from '@streetball/core/rules/score';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import type { QueryContext, ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getMatch } from '../matches/get-match';
import { getMemberIds, getRoster } from '../teams/roster-queries';
import { findOpenChallengeId, getChallengedSide } from './challenge-queries';
import { postOffer } from './create-offer';
import { getOffer } from './get-offer';
import { createSide } from './offer-sides';

/** Keeps the players who are still on the roster, and fills the lineup with the longest-serving other members. */
async function buildRematchLineup(context: QueryContext, teamId: string, previousIds: string[]): Promise<TeamLineup> {
  const memberIds = getMemberIds(await getRoster(context, teamId));
  const playerIds = new Set([...previousIds.filter((playerId) => memberIds.includes(playerId)), ...memberIds]);
  return { teamId, playerIds: [...playerIds].slice(0, LINEUP_SIZE) };
}

export function createRematch(
  context: ServerContext,
  viewer: Viewer,
  { id, matchId }: RouteParsedInput<'createRematch'>,
): Promise<Offer> {
  return runTransaction(context, async (transaction) => {
    const { format, court, scheduledAt, sides, viewerSide, canRematch } = await getMatch(transaction, viewer, matchId);
    if (!canRematch || !viewerSide) {
      throw new ApiError(
        'forbidden',
        `Only a side's player or captain may rematch ${matchId}, once it is confirmed or void`,
      );
    }
    const ownSide = sides[viewerSide];
    const opponentId = sides[getOppositeSide(viewerSide)].competitor.id;
    const previousIds = ownSide.players.map((player) => player.id);
    const lineup = format === '3v3' ? await buildRematchLineup(transaction, ownSide.competitor.id, previousIds) : null;

    const poster = createSide(viewer.id, lineup?.teamId ?? null, []);
    const opponent = await getChallengedSide(transaction, format, opponentId);
    const openChallengeId =
      (await findOpenChallengeId(transaction, poster, opponent)) ??
      (await findOpenChallengeId(transaction, opponent, poster));
    if (openChallengeId) return getOffer(transaction, viewer, openChallengeId);

    const slots = getRematchSlots(new Date(scheduledAt), court.timeZone, transaction.now);
    await postOffer(transaction, viewer, { id, format, lineup, courtId: court.id, slots, opponentId });
    return getOffer(transaction, viewer, id);
  });
}
