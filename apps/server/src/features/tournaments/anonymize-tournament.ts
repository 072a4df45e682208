import type { PublicTournament } from '@streetball/core/contract/tournaments';
import { ANONYMOUS_PLAYER_NAME, createAnonymousPlayerId } from '@streetball/core/rules/anonymous-players';
import type { BracketSlot } from '@streetball/core/rules/bracket';
import { INITIAL_RATING } from '@streetball/core/rules/rating';
import type { QueryContext } from '../../infrastructure/context';
import { findUnderSixteenIds } from '../users/under-sixteen';

/**
 * Replaces the id, name and rating of an entrant or organiser who is under 16, which a corrected birth date can cause.
 * The tournament would otherwise show an outsider where they play.
 */
export async function anonymizeTournament(
  context: QueryContext,
  tournament: PublicTournament,
): Promise<PublicTournament> {
  const { organiser, entrants, bracket, championId } = tournament;
  const ids = [organiser.id, ...entrants.map(({ id }) => id)];
  const hiddenIds = await findUnderSixteenIds(context, ids);
  const getId = (id: string): string => (hiddenIds.includes(id) ? createAnonymousPlayerId(ids.indexOf(id)) : id);
  const mapSlot = (slot: BracketSlot): BracketSlot =>
    slot.kind === 'entrant' ? { ...slot, entrantId: getId(slot.entrantId) } : slot;

  return {
    ...tournament,
    organiser: hiddenIds.includes(organiser.id)
      ? { id: getId(organiser.id), displayName: ANONYMOUS_PLAYER_NAME }
      : organiser,
    entrants: entrants.map((entrant) =>
      hiddenIds.includes(entrant.id)
        ? { id: getId(entrant.id), name: ANONYMOUS_PLAYER_NAME, rating: INITIAL_RATING }
        : entrant,
    ),
    bracket: bracket.map((round) =>
      round.map((game) => ({ ...game, slotA: mapSlot(game.slotA), slotB: mapSlot(game.slotB) })),
    ),
    championId: championId && getId(championId),
  };
}
