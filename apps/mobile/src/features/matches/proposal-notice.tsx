import type { Match } from '@streetball/core/contract/matches';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

export function ProposalNotice({ match }: { match: Match }): ReactNode {
  const now = useNow();
  const onSuccess = useCacheMatch();
  const accept = useApiMutation('acceptMatchTime', { onSuccess });
  const discard = useApiMutation('discardMatchProposal', { onSuccess });
  const { id: matchId, proposal } = match;
  if (!proposal) return null;

  const { side, opponent } = getPerspective(match);
  const isOwn = proposal.side === side;
  const { name } = opponent.competitor;
  return (
    <Notice
      icon={ClockIcon}
      tone="accent"
      title={`Move to ${formatDayAndTime(proposal.startsAt, match.court.timeZone, now)}?`}
      message={isOwn ? `Waiting for ${name} to answer` : `Proposed by ${name}`}
    >
      {match.isRepresentative && (
        <Row>
          <Button
            label={isOwn ? 'Withdraw' : 'Decline'}
            variant="floating"
            size="small"
            flex={1}
            isLoading={discard.isPending}
            onPress={() => discard.mutate({ matchId })}
          />
          {!isOwn && (
            <Button
              label="Accept"
              size="small"
              flex={1}
              isLoading={accept.isPending}
              onPress={() => accept.mutate({ matchId, startsAt: proposal.startsAt })}
            />
          )}
        </Row>
      )}
    </Notice>
  );
}
