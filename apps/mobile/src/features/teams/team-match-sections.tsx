import type { MatchSummary } from '@streetball/core/contract/matches';
import type { TeamPage } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { List } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { MatchRow } from '../matches/match-row';

interface MatchSectionProps {
  title: string;
  teamId: string;
  matches: MatchSummary[];
  action?: ReactNode;
}

function MatchSection({ title, teamId, matches, action }: MatchSectionProps): ReactNode {
  if (matches.length === 0) return null;
  return (
    <Section title={title} action={action} gap={0}>
      <List>
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} subjectId={teamId} />
        ))}
      </List>
    </Section>
  );
}

export function OpenMatchesSection({ team }: { team: TeamPage }): ReactNode {
  return <MatchSection title="Upcoming" teamId={team.id} matches={team.openMatches} />;
}

export function ResultsSection({ team: { id, history } }: { team: TeamPage }): ReactNode {
  const openHistory = (): void => router.push(`/matches/history?kind=team&id=${id}`);
  return (
    <MatchSection
      title="Results"
      teamId={id}
      matches={history.matches}
      action={history.nextCursor && <Button label="See all" variant="link" size="small" onPress={openHistory} />}
    />
  );
}
