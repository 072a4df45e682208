import type { Match } from '@streetball/core/contract/matches';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { ClaimsCard } from './claims-card';
import { DeadlineCountdown } from './deadline-countdown';
import { MatchLayout, openMatchChat, type MatchViewProps } from './match-layout';
import { MatchLineupSheet } from './match-lineup-sheet';
import { getClaimedScore, getPerspective } from './match-perspective';
import { OpenMatchFooter } from './open-match-footer';
import { ProposalNotice } from './proposal-notice';
import { ProposalSheet } from './proposal-sheet';
import { ScoreSheet } from './score-sheet';
import { StakesCard } from './stakes-card';
import { useScheduleActions, type MatchSheet } from './use-schedule-actions';
import { useSubmitClaim } from './use-submit-claim';

function getHeadline(match: Match, now: Date): string {
  if (match.status === 'scheduled') return formatDayAndTime(match.scheduledAt, match.court.timeZone, now);
  if (!match.viewerSide) return 'Result pending';
  const { own, opponent } = getPerspective(match);
  const hasNotPlayedClaim = own.claim === 'not_played' || opponent.claim === 'not_played';
  if (match.status === 'disputed') return hasNotPlayedClaim ? 'Played or not?' : 'Scores don’t match';
  if (own.claim) return 'Over to them';
  if (!match.isRepresentative) return 'Over to your captain';
  return hasNotPlayedClaim ? 'Did you play?' : 'Is this right?';
}

function DisputeChatNotice({ match }: { match: Match }): ReactNode {
  return (
    <Notice
      icon={ChatCircleIcon}
      title="Talk it over"
      message={`Message ${getPerspective(match).opponent.competitor.name} in the match chat.`}
      onPress={() => openMatchChat(match)}
    />
  );
}

/** A match that is scheduled, awaiting confirmation or disputed. */
export function OpenMatch(props: MatchViewProps): ReactNode {
  const { match } = props;
  const [sheet, setSheet] = useState<MatchSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const submission = useSubmitClaim(match, closeSheet);
  const { own, opponent } = getPerspective(match);

  return (
    <MatchLayout
      {...props}
      headline={getHeadline(match, useNow())}
      score={match.status === 'awaiting_confirm' ? getClaimedScore(own.claim ?? opponent.claim) : null}
      menuActions={useScheduleActions(match, setSheet)}
      footer={match.viewerSide && <OpenMatchFooter match={match} submission={submission} onOpenSheet={setSheet} />}
    >
      <ProposalNotice match={match} />
      {match.viewerSide && match.status !== 'scheduled' && <ClaimsCard match={match} />}
      {!match.isUnstarted && match.viewerSide && <DeadlineCountdown match={match} />}
      {match.status === 'disputed' && match.viewerSide && <DisputeChatNotice match={match} />}
      {(match.status === 'scheduled' || !match.viewerSide) && <StakesCard match={match} />}
      {sheet === 'score' && <ScoreSheet match={match} submission={submission} onClose={closeSheet} />}
      {sheet === 'proposal' && <ProposalSheet match={match} onClose={closeSheet} />}
      {sheet === 'lineup' && <MatchLineupSheet match={match} onClose={closeSheet} />}
    </MatchLayout>
  );
}
