import type { CourtPage } from '@streetball/core/contract/court-activity';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryScreen } from '../../ui/query-view';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { BusyHoursChart } from '../check-ins/busy-hours-chart';
import { WhoIsPlaying } from '../check-ins/who-is-playing';
import { useCourtPage } from '../courts/court-queries';
import { OfferCard } from '../offers/offer-card';
import { CourtLeaderboard } from '../ratings/court-leaderboard';
import { CrownCard } from '../ratings/crown-card';
import { selectActiveRuns } from '../runs/run-timing';
import { CourtAboutSection } from './court-about-section';
import { CourtActions } from './court-actions';
import { CourtHeader } from './court-header';
import { CourtPinnedHeader } from './court-pinned-header';
import { CourtSkeleton } from './court-skeleton';
import { buildScheduledItems, ScheduledRow } from './scheduled-items';

/** The scroll offset at which the header's buttons are out of view. */
const HEADER_CONTROLS_OFFSET = 52;

function CourtTabs({ page }: { page: CourtPage }): ReactNode {
  const { court, leaderboard, offers } = page;
  const [tab, setTab] = useState(leaderboard.standings.length > 0 ? 'leaderboard' : 'upcoming');
  const items = buildScheduledItems({ ...page, runs: selectActiveRuns(page.runs, useNow()) });
  const upcomingCount = items.length + offers.length;
  const options = [
    { value: 'leaderboard', label: 'Leaderboard' },
    { value: 'upcoming', label: upcomingCount === 0 ? 'Upcoming' : `Upcoming · ${upcomingCount}` },
  ];
  return (
    <Column gap={8}>
      <SegmentedControl options={options} value={tab} onChange={setTab} />
      {tab === 'leaderboard' && <CourtLeaderboard courtId={court.id} leaderboard={leaderboard} />}
      {tab === 'upcoming' && (
        <>
          <List>
            {items.map((item) => (
              <ScheduledRow key={item.id} item={item} isCourtShown={false} />
            ))}
          </List>
          {offers.map((offer) => (
            <OfferCard key={offer.id} offer={offer} isCourtShown={false} />
          ))}
          {upcomingCount === 0 && (
            <EmptyState
              icon={BasketballIcon}
              title="Nothing on yet"
              message="Players nearby hear about every run that’s posted here."
            >
              <Button
                label="Host a run"
                variant="secondary"
                onPress={() => router.push(`/runs/new?courtId=${court.id}`)}
              />
            </EmptyState>
          )}
        </>
      )}
    </Column>
  );
}

function CourtPageView({ page, onRefresh }: { page: CourtPage; onRefresh: () => Promise<unknown> }): ReactNode {
  const { court, presence, leaderboard, busyHours } = page;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [areControlsHidden, setAreControlsHidden] = useState(false);

  function trackScrollOffset(offset: number): void {
    setIsScrolled(Math.abs(offset) >= 1);
    setAreControlsHidden(offset >= HEADER_CONTROLS_OFFSET);
  }

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      {useIsFocused() && <StatusBar style="light" />}
      <ScrollView
        refreshControl={useRefreshControl(onRefresh, insets.top)}
        onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
      >
        <CourtHeader court={court} />
        <OfflineBanner />
        <Column gap={16} style={{ padding: SCREEN_MARGIN, paddingBottom: insets.bottom + 24 }}>
          <CourtActions court={court} presence={presence} />
          {!court.isNamed && (
            <Notice
              tone="accent"
              icon={PencilSimpleIcon}
              title="Name this court"
              message="What do players call it?"
              onPress={() => router.push(`/courts/${court.id}/edit`)}
            />
          )}
          <WhoIsPlaying presence={presence} />
          <CrownCard crownHolder={leaderboard.crownHolder} />
          <CourtTabs page={page} />
          {busyHours && <BusyHoursChart court={court} busyHours={busyHours} />}
          <CourtAboutSection court={court} />
        </Column>
      </ScrollView>
      {isScrolled && <CourtPinnedHeader court={court} hasControls={areControlsHidden} />}
    </View>
  );
}

export function CourtScreen(): ReactNode {
  const { courtId } = useLocalSearchParams<{ courtId: string }>();
  const query = useCourtPage(courtId);
  return (
    <QueryScreen query={query} title="Court" skeleton={<CourtSkeleton />}>
      {(page) => <CourtPageView page={page} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
