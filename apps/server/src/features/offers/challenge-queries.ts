import { ApiError } from '@streetball/core/contract/api-error';
import type { Format } from '@streetball/core/rules/rating';
import type { QueryContext } from '../../infrastructure/context';
import { getRoster } from '../teams/roster-queries';
import { createSide, type OfferSide } from './offer-sides';

/** `opponentId` is the id of a player in 1v1 and of a team in 3v3. */
export async function getChallengedSide(context: QueryContext, format: Format, opponentId: string): Promise<OfferSide> {
  if (format === '3v3') return createSide((await getRoster(context, opponentId)).captainId, opponentId, []);
  const player = await context.database
    .selectFrom('users')
    .select('id')
    .where('id', '=', opponentId)
    .executeTakeFirst();
  if (!player) throw new ApiError('not_found', `Player ${opponentId} does not exist`);
  return createSide(opponentId, null, []);
}

export async function findOpenChallengeId(
  { database, now }: QueryContext,
  poster: OfferSide,
  opponent: OfferSide,
): Promise<string | undefined> {
  const challenges = await database
    .selectFrom('offers')
    .select(['id', 'posterTeamId', 'opponentTeamId'])
    .where('posterUserId', '=', poster.userId)
    .where('opponentUserId', '=', opponent.userId)
    .where('status', '=', 'open')
    .where('expiresAt', '>', now)
    .execute();
  return challenges.find((offer) => offer.posterTeamId === poster.teamId && offer.opponentTeamId === opponent.teamId)
    ?.id;
}
