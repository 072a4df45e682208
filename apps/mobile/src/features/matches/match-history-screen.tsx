import type { Competitor } from '@streetball/core/contract/ratings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePagedApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { MatchRow } from './match-row';

export function MatchHistoryScreen(): ReactNode {
  const { kind, id } = useLocalSearchParams<Pick<Competitor, 'kind' | 'id'>>();
  const query = usePagedApiQuery('listMatchHistory', { kind, id }, { topics: [`${kind}:${id}`] });
  return (
    <Screen title="Match history" isScrollable={false}>
      <PagedList
        query={query}
        getItems={(page) => page.matches}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => <MatchRow match={item} subjectId={id} />}
        emptyState={
          <EmptyState title="No matches yet" message="Ranked matches show up here once the score is confirmed.">
            <Button label="Find a match" onPress={() => router.navigate('/ranked')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
