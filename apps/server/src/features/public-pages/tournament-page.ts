import type { PublicTournament } from '@streetball/core/contract/tournaments';
import { formatCourtTime } from '@streetball/core/rules/court-time';
import type { TournamentStatus } from '@streetball/core/rules/tournaments';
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

export async function buildTournamentPage(context: QueryContext, tournamentId: string): Promise<Page | undefined> {
  const tournament = await findPublicTournament(context, tournamentId);
  if (!tournament || !(await findCourt(context.database, tournament.court.id))) return undefined;
  const { court, format, status, championId, entrantCount, size } = tournament;
  const namesById = new Map(tournament.entrants.map(({ id, name }) => [id, name]));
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
