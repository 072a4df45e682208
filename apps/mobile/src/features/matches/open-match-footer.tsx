import type { Match } from '@streetball/core/contract/matches';
import { formatScore } from '@streetball/core/rules/score';
import type { Claim } from '@streetball/core/rules/score-confirmation';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../ui/button';
import { Text } from '../../ui/text';
import { formatTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { openMatchChat } from './match-layout';
import { getPerspective } from './match-perspective';
import { ProposalButtons } from './proposal-notice';
import type { MatchSheet } from './use-schedule-actions';
import type { ClaimSubmission } from './use-submit-claim';

interface FooterProps {
  match: Match;
  submission: ClaimSubmission;
  onOpenSheet: (sheet: MatchSheet) => void;
}

function AnswerButtons({ match, claim, submission, onOpenSheet }: FooterProps & { claim: Claim }): ReactNode {
  const { submitClaim, isPending } = submission;
  const isNotPlayed = claim === 'not_played';
  const verb = match.status === 'disputed' ? 'Accept' : 'Confirm';
  const alternativeLabel = match.status === 'disputed' ? 'Resubmit' : 'Not right';
  return (
    <ButtonRow>
      <Button
        label={isNotPlayed ? 'Enter score' : alternativeLabel}
        variant="secondary"
        flex={4}
        onPress={() => onOpenSheet('score')}
      />
      <Button
        label={isNotPlayed ? 'We didn’t play' : `${verb} ${formatScore(claim, getPerspective(match).side)}`}
        flex={isNotPlayed ? 5 : 6}
        isLoading={isPending}
        onPress={() => submitClaim(claim)}
      />
    </ButtonRow>
  );
}

interface WaitingFooterProps {
  match: Match;
  caption: string;
  secondaryAction?: { label: string; isLoading?: boolean; onPress: () => void };
}

function WaitingFooter({ match, caption, secondaryAction }: WaitingFooterProps): ReactNode {
  return (
    <>
      <Text variant="caption" align="center">
        {caption}
      </Text>
      <ButtonRow>
        {secondaryAction && <Button {...secondaryAction} variant="secondary" flex={1} />}
        <Button label="Open chat" flex={1} onPress={() => openMatchChat(match)} />
      </ButtonRow>
    </>
  );
}

/** The next step for a player or captain in an open match. */
export function OpenMatchFooter(props: FooterProps): ReactNode {
  const { match, submission, onOpenSheet } = props;
  const now = useNow();
  const { own, opponent } = getPerspective(match);
  const { submissionRefusalReason: refusalReason, correctionDeadlineAt } = match;

  if (refusalReason === 'forbidden') return <WaitingFooter match={match} caption="Your captain enters the score" />;
  if (match.requiredAction === 'answer_proposal') return <ProposalButtons match={match} />;
  if (match.requiredAction === 'complete_lineup')
    return <Button label="Fill your lineup" onPress={() => onOpenSheet('lineup')} />;
  if (refusalReason === 'match_not_started') {
    const secondaryAction = { label: 'New time', onPress: () => onOpenSheet('proposal') };
    return <WaitingFooter match={match} caption="Score entry opens at the start" secondaryAction={secondaryAction} />;
  }
  if (opponent.claim) return <AnswerButtons {...props} claim={opponent.claim} />;
  if (!own.claim)
    return <Button label="Enter score" isLoading={submission.isPending} onPress={() => onOpenSheet('score')} />;

  if (refusalReason || !correctionDeadlineAt || now >= new Date(correctionDeadlineAt)) {
    return <WaitingFooter match={match} caption={`Waiting for ${opponent.competitor.name} to confirm`} />;
  }
  return (
    <WaitingFooter
      match={match}
      caption={`You can correct it until ${formatTime(correctionDeadlineAt, match.court.timeZone)}`}
      secondaryAction={{
        label: own.claim === 'not_played' ? 'Enter score' : 'Correct score',
        isLoading: submission.isPending,
        onPress: () => onOpenSheet('score'),
      }}
    />
  );
}
