import type { RouteOutput } from '@streetball/core/contract/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ListSkeleton } from '../../ui/skeleton';
import { PastTournamentRow } from './past-tournament-row';
import { TournamentRow } from './tournament-row';

const CREATE_LABEL = 'Host a tournament';

const openCreateTournament = (): void => router.push('/tournaments/new');

function isEmpty({ tournaments, pastTournaments }: RouteOutput<'listMyTournaments'>): boolean {
  return tournaments.length === 0 && pastTournaments.length === 0;
}

function NoTournaments(): ReactNode {
  return (
    <EmptyState title="No brackets yet" message="Tournaments that you host or enter stay here, with their results.">
      <Button label={CREATE_LABEL} onPress={openCreateTournament} />
      <Button label="Find one on the map" variant="link" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

function TournamentSections({ tournaments, pastTournaments }: RouteOutput<'listMyTournaments'>): ReactNode {
  return (
    <>
      {tournaments.length > 0 && (
        <Section title="Live and upcoming" gap={0}>
          <List>
            {tournaments.map((tournament) => (
              <TournamentRow key={tournament.id} tournament={tournament} />
            ))}
          </List>
        </Section>
      )}
      {pastTournaments.length > 0 && (
        <Section title="Past" gap={0}>
          <List>
            {pastTournaments.map((tournament) => (
              <PastTournamentRow key={tournament.id} tournament={tournament} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}

export function MyTournamentsScreen(): ReactNode {
  const query = useApiQuery('listMyTournaments', {}, { topics: ['account:tournaments'] });
  // The empty state has its own button.
  const hasFooter = query.data !== undefined && !isEmpty(query.data);
  return (
    <Screen
      title="My tournaments"
      gap={20}
      onRefresh={query.refetch}
      footer={hasFooter && <Button label={CREATE_LABEL} onPress={openCreateTournament} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="tile" />}>
        {(lists) => (isEmpty(lists) ? <NoTournaments /> : <TournamentSections {...lists} />)}
      </QueryView>
    </Screen>
  );
}
