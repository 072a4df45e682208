import type { CourtSummary } from '@streetball/core/contract/courts';
import type { CourtLeaderboard, CourtStanding } from '@streetball/core/contract/ratings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePagedApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { SCREEN_MARGIN } from '../../ui/theme';
import { CourtField } from '../courts/court-field';
import { CrownGapText, omitCrownHolder } from './court-leaderboard';
import { CrownCard } from './crown-card';
import { ALWAYS_VISIBLE_ROW_COUNT, PinnedRow } from './pinned-row';
import { CourtStandingRow } from './standing-row';

interface CourtStandingsListProps {
  courtId: string | undefined;
  onChangeCourt: (court: CourtSummary) => void;
}

function findPinnedStanding(leaderboard: CourtLeaderboard): CourtStanding | null {
  const { viewerStanding } = leaderboard;
  const visibleStandings = omitCrownHolder(leaderboard).slice(0, ALWAYS_VISIBLE_ROW_COUNT);
  return visibleStandings.some(({ rank }) => rank === viewerStanding?.rank) ? null : viewerStanding;
}

/** The court selector and the selected court's full standings. */
export function CourtStandingsList({ courtId = '', onChangeCourt }: CourtStandingsListProps): ReactNode {
  const query = usePagedApiQuery(
    'getCourtLeaderboard',
    { courtId },
    { isEnabled: courtId !== '', topics: [`court:${courtId}`] },
  );
  const firstPage = query.data?.pages[0];
  const crownHolder = firstPage?.crownHolder;
  const pinnedStanding = firstPage && findPinnedStanding(firstPage);

  return (
    <>
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, paddingTop: 4 }}>
        <CourtField value={firstPage?.court ?? null} onChange={onChangeCourt} />
      </Column>
      {courtId === '' ? (
        <EmptyState title="Every court has a crown" message="Pick a court to see who holds it." />
      ) : (
        <PagedList
          key={courtId}
          query={query}
          getItems={omitCrownHolder}
          keyExtractor={(standing) => String(standing.rank)}
          renderItem={({ item }) => <CourtStandingRow standing={item} />}
          ListHeaderComponent={crownHolder ? <CrownCard crownHolder={crownHolder} /> : null}
          ListHeaderComponentStyle={{ paddingBottom: 8 }}
          emptyState={
            crownHolder ? (
              <></>
            ) : (
              <EmptyState title="The crown is up for grabs" message="The first ranked win here takes it.">
                <Button
                  label="Create offer"
                  onPress={() => router.push({ pathname: '/offers/new', params: { courtId } })}
                />
              </EmptyState>
            )
          }
        />
      )}
      {firstPage && firstPage.standings.length > 0 && (
        <PinnedRow>
          {pinnedStanding && <CourtStandingRow standing={pinnedStanding} />}
          <CrownGapText crownGap={firstPage.crownGap} />
        </PinnedRow>
      )}
    </>
  );
}
