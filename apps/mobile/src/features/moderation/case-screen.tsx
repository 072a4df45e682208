import type { ReportTarget } from '@streetball/core/contract/reports';
import { TARGET_NOUNS } from '@streetball/core/rules/reports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';
import { ReportIdContext } from './action-sheet';
import { CaseSections } from './case-sections';
import { TargetCard } from './target-card';

function CaseSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={64} radius={RADII.card} />
      <SkeletonBlock width="25%" height={24} />
      <SkeletonBlock height={164} radius={RADII.card} />
    </Skeleton>
  );
}

export function CaseScreen(): ReactNode {
  const { targetType, targetId, reportId } = useLocalSearchParams<ReportTarget & { reportId?: string }>();
  const query = useApiQuery('getModerationCase', { targetType, targetId }, { topics: ['account:moderation'] });
  return (
    <QueryScreen title="Moderate" query={query} skeleton={<CaseSkeleton />}>
      {(moderationCase) => (
        <Screen title={`Moderate ${TARGET_NOUNS[moderationCase.target.type]}`} gap={20} onRefresh={query.refetch}>
          <TargetCard target={moderationCase.target} />
          <ReportIdContext value={reportId}>
            <CaseSections moderationCase={moderationCase} reportsTitle="Reports" />
          </ReportIdContext>
        </Screen>
      )}
    </QueryScreen>
  );
}
