import type { Run } from '@streetball/core/contract/runs';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, useSetApiQueryData } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';

export function useRun(runId: string): UseQueryResult<Run> {
  return useApiQuery('getRun', { runId }, { topics: [`run:${runId}`] });
}

export function useCacheRun(): (run: Run) => void {
  const setQueryData = useSetApiQueryData();
  return (run) => setQueryData('getRun', { runId: run.id }, run);
}

export function useJoinRun(): UseMutationResult<Run, Error, { runId: string }> {
  const { haptics } = usePlatform();
  const cacheRun = useCacheRun();
  return useApiMutation('joinRun', {
    onSuccess(run) {
      cacheRun(run);
      haptics.playFeedback('success');
    },
  });
}
