import type { PublicTournament } from '@streetball/core/contract/tournaments';
import { ANONYMOUS_PLAYER_NAME, createAnonymousPlayerId } from '@streetball/core/rules/anonymous-players';
import type { BracketSlot } from '@streetball/core/rules/bracket';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';

/** Maps the id of each under-16 among `ids` to an anonymous id. */
async function createAnonymousIds({ database, now }: QueryContext, ids: string[]): Promise<Map<string, string>> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .where('sixteenthBirthdayAt', '>', now)
    .execute();
  return new Map(users.map(({ id }) => [id, createAnonymousPlayerId(ids.indexOf(id))]));
}

/**
 * Replaces the name and the id of an entrant or organiser who is under 16, which a corrected birth date can cause. The
 * tournament would otherwise show an outsider where they play.
 */
export async function anonymizeTournament(
  context: QueryContext,
  tournament: PublicTournament,
): Promise<PublicTournament> {
  const { organiser, entrants, bracket, championId } = tournament;
  const anonymousIds = await createAnonymousIds(context, [organiser.id, ...entrants.map(({ id }) => id)]);
  const getId = (id: string): string => anonymousIds.get(id) ?? id;
  const getName = (id: string, name: string): string => (anonymousIds.has(id) ? ANONYMOUS_PLAYER_NAME : name);
  const mapSlot = (slot: BracketSlot): BracketSlot =>
    slot.kind === 'entrant' ? { ...slot, entrantId: getId(slot.entrantId) } : slot;

  return {
    ...tournament,
    organiser: { id: getId(organiser.id), displayName: getName(organiser.id, organiser.displayName) },
    entrants: entrants.map(({ id, name, rating }) => ({ id: getId(id), name: getName(id, name), rating })),
    bracket: bracket.map((round) =>
      round.map((game) => ({ ...game, slotA: mapSlot(game.slotA), slotB: mapSlot(game.slotB) })),
    ),
    championId: championId && getId(championId),
  };
}
