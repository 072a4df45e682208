import type { PlayerPage } from '@streetball/core/contract/players';
import type { UseQueryResult } from '@tanstack/react-query';
import type { QueryTopic } from '../../api/query-client';
import { useApiQuery } from '../../api/use-api-query';
import { useProfile } from '../auth/account-provider';

export function usePlayerPage(playerId: string): UseQueryResult<PlayerPage> {
  const isSelf = playerId === useProfile().id;
  const accountTopics: QueryTopic[] = isSelf
    ? ['account:profile', 'account:runs', 'account:tournaments']
    : ['account:blocks'];
  return useApiQuery('getPlayer', { playerId }, { topics: [`player:${playerId}`, ...accountTopics] });
}
