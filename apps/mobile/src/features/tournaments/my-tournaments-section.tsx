import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { List } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TournamentRow } from './tournament-row';

/** The live and upcoming tournaments that the player organises or plays in. Renders nothing without one. */
export function MyTournamentsSection(): ReactNode {
  const { data } = useApiQuery('listMyTournaments', {}, { topics: ['account:tournaments'] });
  if (!data?.tournaments.length) return null;
  return (
    <Section title="Your tournaments" gap={0}>
      <List>
        {data.tournaments.map((tournament) => (
          <TournamentRow key={tournament.id} tournament={tournament} />
        ))}
      </List>
    </Section>
  );
}
