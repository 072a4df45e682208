import { getNearbyAreaTopics } from '@streetball/core/contract/topics';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { RankingIcon } from 'phosphor-react-native/src/icons/Ranking';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { getUsableData, QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SkeletonBlock } from '../../ui/skeleton';
import { RADII, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { useNearbyCenter } from '../location/use-nearby-center';
import { CompetitorCardsSkeleton } from '../teams/competitor-cards-skeleton';
import { RankedList } from './ranked-list';

function RankedSkeleton(): ReactNode {
  return (
    <CompetitorCardsSkeleton>
      <Card>
        <SkeletonBlock width="30%" height={14} />
        <SkeletonBlock width="42%" height={44} />
        <SkeletonBlock width="55%" height={14} />
      </Card>
      <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={RADII.control} />
    </CompetitorCardsSkeleton>
  );
}

export function RankedScreen(): ReactNode {
  const center = useNearbyCenter();
  const query = useApiQuery('getRankedOverview', center ?? {}, {
    topics: ['account:ranked', ...(center ? getNearbyAreaTopics(center) : [])],
    keepsPreviousData: true,
  });
  const overview = getUsableData(query);
  const actions = (
    <>
      <IconButton label="Leaderboards" icon={RankingIcon} isFilled onPress={() => router.push('/leaderboards')} />
      <IconButton label="Create offer" icon={PlusIcon} variant="primary" onPress={() => router.push('/offers/new')} />
    </>
  );
  return (
    <Screen kind="tab" title="Ranked" actions={actions} isScrollable={overview === undefined}>
      {overview ? (
        <RankedList overview={overview} onRefresh={query.refetch} />
      ) : (
        <QueryFallback query={query} skeleton={<RankedSkeleton />} />
      )}
    </Screen>
  );
}
