import type { Run } from '@streetball/core/contract/runs';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, useSetApiQueryData } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';
import { usePushPrompt } from '../notifications/use-push-prompt';

/** The run that the current route's `runId` names. */
export function useRouteRun(): UseQueryResult<Run> {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return useApiQuery('getRun', { runId }, { topics: [`run:${runId}`] });
}

export function useCacheRun(): (run: Run) => void {
  const setQueryData = useSetApiQueryData();
  return (run) => setQueryData('getRun', { runId: run.id }, run);
}

/** For a write that commits the player to a run, which is when its reminders and changes make push worth allowing. */
export function useHandleRunEntry(): (run: Run) => void {
  const { haptics } = usePlatform();
  const cacheRun = useCacheRun();
  const promptForPush = usePushPrompt();
  return (run) => {
    cacheRun(run);
    haptics.playFeedback('success');
    promptForPush();
  };
}

export function useJoinRun(): UseMutationResult<Run, Error, { runId: string }> {
  return useApiMutation('joinRun', { onSuccess: useHandleRunEntry() });
}
