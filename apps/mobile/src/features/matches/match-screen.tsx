import type { Match } from '@streetball/core/contract/matches';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../ui/query-view';
import { useMarkTargetRead } from '../notifications/use-mark-target-read';
import { MATCH_TITLE } from './match-layout';
import { useMatch } from './match-queries';
import { MatchResult } from './match-result';
import { MatchSkeleton } from './match-skeleton';
import { OpenMatch } from './open-match';
import { VoidMatch } from './void-match';

export function MatchScreen(): ReactNode {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const query = useMatch(matchId);
  useMarkTargetRead({ type: 'match', id: matchId });

  function renderMatch(match: Match): ReactNode {
    const props = { match, onRefresh: query.refetch };
    if (match.score) return <MatchResult {...props} score={match.score} />;
    if (match.voidReason) return <VoidMatch {...props} reason={match.voidReason} />;
    return <OpenMatch {...props} />;
  }

  return (
    <QueryScreen query={query} title={MATCH_TITLE} skeleton={<MatchSkeleton />}>
      {renderMatch}
    </QueryScreen>
  );
}
