import type { Match } from '@streetball/core/contract/matches';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery, useSetApiQueryData } from '../../api/use-api-query';
import { useNow } from '../../ui/use-now';

const START_CHECK_INTERVAL_MS = 10_000;

/** No event marks the start of a match, so the query refetches by itself once the start has passed. */
export function useMatch(matchId: string): UseQueryResult<Match> {
  const query = useApiQuery('getMatch', { matchId }, { topics: [`match:${matchId}`] });
  const { data: match, refetch } = query;
  const now = useNow(START_CHECK_INTERVAL_MS);
  const hasMissedStart = match?.isUnstarted === true && now.getTime() >= Date.parse(match.scheduledAt);
  useEffect(() => {
    if (hasMissedStart) void refetch();
  }, [hasMissedStart, refetch]);
  return query;
}

export function useCacheMatch(): (match: Match) => void {
  const setQueryData = useSetApiQueryData();
  return (match) => setQueryData('getMatch', { matchId: match.id }, match);
}
