import type { CourtActivity } from '@streetball/core/contract/court-activity';
import type { MatchSummary } from '@streetball/core/contract/matches';
import type { RunSummary } from '@streetball/core/contract/runs';
import type { TournamentSummary } from '@streetball/core/contract/tournaments';
import type { ReactNode } from 'react';
import { MatchRow } from '../matches/match-row';
import { RunRow } from '../runs/run-row';
import { TournamentRow } from '../tournaments/tournament-row';

export type ScheduledItem = { id: string; startsAt: string } & (
  | { kind: 'run'; run: RunSummary }
  | { kind: 'match'; match: MatchSummary }
  | { kind: 'tournament'; tournament: TournamentSummary }
);

/** Soonest first. */
export function buildScheduledItems({
  runs = [],
  matches = [],
  tournaments = [],
}: Partial<CourtActivity>): ScheduledItem[] {
  const items: ScheduledItem[] = [
    ...runs.map((run) => ({ kind: 'run' as const, id: run.id, startsAt: run.startsAt, run })),
    ...matches.map((match) => ({ kind: 'match' as const, id: match.id, startsAt: match.scheduledAt, match })),
    ...tournaments.map((tournament) => ({
      kind: 'tournament' as const,
      id: tournament.id,
      startsAt: tournament.startsAt,
      tournament,
    })),
  ];
  return items.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

export function ScheduledRow({
  item,
  isCourtShown = true,
}: {
  item: ScheduledItem;
  isCourtShown?: boolean;
}): ReactNode {
  switch (item.kind) {
    case 'run':
      return <RunRow run={item.run} isCourtShown={isCourtShown} />;
    case 'match':
      return <MatchRow match={item.match} isCourtShown={isCourtShown} />;
    case 'tournament':
      return <TournamentRow tournament={item.tournament} isCourtShown={isCourtShown} />;
  }
}
