import type { TeamPage } from '@streetball/core/contract/rosters';
import type { RouteOutput } from '@streetball/core/contract/routes';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';

export function useMyTeams(): UseQueryResult<RouteOutput<'listMyTeams'>> {
  return useApiQuery('listMyTeams', {}, { topics: ['account:teams'] });
}

export function useTeamPage(teamId: string): UseQueryResult<TeamPage> {
  return useApiQuery('getTeamPage', { teamId }, { topics: [`team:${teamId}`] });
}

/** Accepts an invitation or, without one, asks to join. */
export function useJoinTeam(): UseMutationResult<unknown, Error, { teamId: string }> {
  const { haptics } = usePlatform();
  return useApiMutation('joinTeam', { onSuccess: () => haptics.playFeedback('success') });
}
