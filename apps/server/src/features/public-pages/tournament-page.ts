import type { PublicTournament } from '@streetball/core/contract/tournaments';
import { formatCourtTime } from '@streetball/core/rules/court-time';
import type { TournamentStatus } from '@streetball/core/rules/tournaments';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { findCourt } from '../courts/court-queries';
import { findPublicTournament } from '../tournaments/public-tournament';
import { buildBracketView } from './bracket-view';
import { listCourtFacts, type StatusTag } from './page-text';
import type { Page } from './send-page';

const STATUS_TAGS: Record<TournamentStatus, StatusTag> = {
  registering: { label: 'Registration open', tone: 'accent' },
  live: { label: 'Live now', tone: 'success' },
  finished: { label: 'Finished', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

function getStatusTag({ status, entrantCount, size }: PublicTournament): StatusTag {
  return status === 'registering' && entrantCount === size ? { label: 'Full', tone: 'neutral' } : STATUS_TAGS[status];
}

/** In seed order. An entrant can be under 16 after a moderator corrects a birth date, and is then not named. */
async function findPublicNames(
  { database, now }: QueryContext,
  { entrants }: PublicTournament,
): Promise<Map<string, string>> {
  const underSixteenUsers = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${entrants.map(({ id }) => id)})`)
    .where('sixteenthBirthdayAt', '>', now)
    .where('deletedAt', 'is', null)
    .execute();
  const unnamedIds = new Set(underSixteenUsers.map(({ id }) => id));
  return new Map(entrants.map(({ id, name }) => [id, unnamedIds.has(id) ? 'Player' : name]));
}

export async function buildTournamentPage(context: QueryContext, tournamentId: string): Promise<Page | undefined> {
  const tournament = await findPublicTournament(context.database, tournamentId);
  if (!tournament || !(await findCourt(context.database, tournament.court.id))) return undefined;
  const { court, format, status, championId, entrantCount, size } = tournament;
  const namesById = await findPublicNames(context, tournament);
  const tag = getStatusTag(tournament);
  const summary = `${format} tournament · ${formatCourtTime(new Date(tournament.startsAt), court.timeZone)}`;
  return {
    template: 'tournament',
    path: `/tournaments/${tournament.id}`,
    title: tournament.name,
    description: `${summary} · ${court.name} · ${tag.label}`,
    opensApp: true,
    values: {
      summary,
      status,
      tag,
      court,
      courtFacts: listCourtFacts(court),
      entrantCount,
      size,
      entrantNames: [...namesById.values()],
      championName: championId && namesById.get(championId),
      rounds: buildBracketView(tournament.bracket, namesById),
    },
  };
}
