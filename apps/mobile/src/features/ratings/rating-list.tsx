import type { LeaderboardEntry } from '@streetball/core/contract/ratings';
import type { Format } from '@streetball/core/rules/rating';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { usePagedApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { joinDetails } from '../../ui/format';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { ALWAYS_VISIBLE_ROW_COUNT, PinnedRow } from './pinned-row';
import { Podium, PODIUM_SIZE } from './podium';
import { PodiumSkeleton } from './podium-skeleton';
import { formatRecord } from './rating-texts';
import { StandingRow } from './standing-row';

const UNLISTED_TEXTS = {
  '1v1': 'Play one ranked 1v1 to get on the board',
  '3v3': 'Play one ranked 3v3 to get your team on the board',
};

function EntryRow({ entry, isOwn }: { entry: LeaderboardEntry; isOwn: boolean }): ReactNode {
  const { rank, id, kind, name, rating, isProvisional, homeCourtName } = entry;
  const subtitle = joinDetails(formatRecord(entry), isProvisional && 'Provisional', homeCourtName);
  return <StandingRow rank={rank} id={id} kind={kind} name={name} subtitle={subtitle} value={rating} isOwn={isOwn} />;
}

/** The global list of players or teams, with the viewer's best entry pinned. */
export function RatingList({ format }: { format: Format }): ReactNode {
  const { isUnderSixteen } = useProfile();
  const query = usePagedApiQuery('getLeaderboard', { format }, { topics: ['account:ranked'] });
  const { entries = [], viewerEntries = [] } = query.data?.pages[0] ?? {};
  const podiumEntries = entries.length >= PODIUM_SIZE ? entries.slice(0, PODIUM_SIZE) : [];
  const [bestViewerEntry] = viewerEntries;
  const isViewerRowVisible = entries
    .slice(podiumEntries.length, podiumEntries.length + ALWAYS_VISIBLE_ROW_COUNT)
    .some(({ id }) => id === bestViewerEntry?.id);

  return (
    <>
      <PagedList
        query={query}
        skeleton={<PodiumSkeleton />}
        getItems={(page) => page.entries.filter((entry) => !podiumEntries.includes(entry))}
        // A competitor whose rating drops between two requests can be on two pages.
        keyExtractor={({ id, rating }) => `${id}:${rating}`}
        renderItem={({ item }) => <EntryRow entry={item} isOwn={viewerEntries.some(({ id }) => id === item.id)} />}
        ListHeaderComponent={podiumEntries.length > 0 ? <Podium entries={podiumEntries} /> : null}
        emptyState={
          podiumEntries.length > 0 ? (
            <></>
          ) : (
            <EmptyState title="The top spot is open" message={`The first confirmed ${format} starts this list.`}>
              <Button label="Find a match" onPress={() => router.navigate('/ranked')} />
            </EmptyState>
          )
        }
      />
      {entries.length > 0 && !isViewerRowVisible && (
        <PinnedRow>
          {bestViewerEntry ? (
            <EntryRow entry={bestViewerEntry} isOwn />
          ) : (
            <Text variant="caption" align="center">
              {isUnderSixteen ? ERROR_TEXTS.ranked_age_required : UNLISTED_TEXTS[format]}
            </Text>
          )}
        </PinnedRow>
      )}
    </>
  );
}
