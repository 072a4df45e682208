import type { Format } from '@streetball/core/rules/rating';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useProfile } from '../auth/account-provider';
import { CourtStandingsList } from './court-standings-list';
import { RatingList } from './rating-list';

type LeaderboardTab = Format | 'courts';

const TABS: { value: LeaderboardTab; label: string }[] = [
  { value: '1v1', label: 'Players' },
  { value: '3v3', label: 'Teams' },
  { value: 'courts', label: 'Courts' },
];

/** The `courtId` parameter opens that court's list, and `format=3v3` opens the teams. */
export function LeaderboardsScreen(): ReactNode {
  const { courtId, format } = useLocalSearchParams<{ courtId?: string; format?: string }>();
  const { homeCourt } = useProfile();
  const [tab, setTab] = useState<LeaderboardTab>(() => {
    if (courtId) return 'courts';
    return format === '3v3' ? format : '1v1';
  });

  return (
    <Screen title="Leaderboards" isScrollable={false}>
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 }}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      </Column>
      {tab === 'courts' ? (
        <CourtStandingsList
          courtId={courtId ?? homeCourt?.id}
          onChangeCourt={(court) => router.setParams({ courtId: court.id })}
        />
      ) : (
        <RatingList key={tab} format={tab} />
      )}
    </Screen>
  );
}
