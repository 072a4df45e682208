import type { Match } from '@streetball/core/contract/matches';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, ButtonRow } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

/** Accept and Decline for the other side's proposal, or Withdraw for the viewer's own. */
export function ProposalButtons({ match: { id: matchId, proposal, viewerSide } }: { match: Match }): ReactNode {
  const onSuccess = useCacheMatch();
  const accept = useApiMutation('acceptMatchTime', { onSuccess });
  const discard = useApiMutation('discardMatchProposal', { onSuccess });
  if (!proposal) return null;

  const discardProps = { isLoading: discard.isPending, onPress: () => discard.mutate({ matchId }) };
  if (proposal.side === viewerSide)
    return <Button label="Withdraw" variant="floating" size="small" {...discardProps} />;
  return (
    <ButtonRow>
      <Button label="Decline" variant="secondary" flex={2} {...discardProps} />
      <Button
        label="Accept new time"
        flex={3}
        isLoading={accept.isPending}
        onPress={() => accept.mutate({ matchId, startsAt: proposal.startsAt })}
      />
    </ButtonRow>
  );
}

export function ProposalNotice({ match }: { match: Match }): ReactNode {
  const now = useNow();
  const { proposal } = match;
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
      {isOwn && match.isRepresentative && <ProposalButtons match={match} />}
    </Notice>
  );
}
