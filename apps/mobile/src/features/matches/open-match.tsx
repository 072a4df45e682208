import { useState, type ReactNode } from 'react';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { ClaimsCard } from './claims-card';
import { DeadlineCountdown } from './deadline-countdown';
import { LineupSheet } from './lineup-sheet';
import { MatchLayout, type MatchViewProps } from './match-layout';
import { getClaimedScore, getPerspective } from './match-perspective';
import { OpenMatchFooter } from './open-match-footer';
import { ProposalNotice } from './proposal-notice';
import { ProposalSheet } from './proposal-sheet';
import { ScoreSheet } from './score-sheet';
import { StakesCard } from './stakes-card';
import { useScheduleActions, type MatchSheet } from './use-schedule-actions';

function getHeadline({ match }: MatchViewProps, now: Date): string {
  if (match.status === 'scheduled') return formatDayAndTime(match.scheduledAt, match.court.timeZone, now);
  if (!match.viewerSide) return 'Result pending';
  if (match.status === 'disputed') return 'Scores don’t match';
  if (getPerspective(match).own.claim) return 'Over to them';
  return match.isRepresentative ? 'Is this right?' : 'Over to your captain';
}

/** A match that is scheduled, awaiting confirmation or disputed. */
export function OpenMatch(props: MatchViewProps): ReactNode {
  const { match } = props;
  const [sheet, setSheet] = useState<MatchSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { own, opponent } = getPerspective(match);

  return (
    <MatchLayout
      {...props}
      headline={getHeadline(props, useNow())}
      score={match.status === 'awaiting_confirm' ? getClaimedScore(own.claim ?? opponent.claim) : null}
      menuActions={useScheduleActions(match, setSheet)}
      footer={match.viewerSide && <OpenMatchFooter match={match} onOpenSheet={setSheet} />}
    >
      <ProposalNotice match={match} />
      {match.viewerSide && match.status !== 'scheduled' && <ClaimsCard match={match} />}
      {!match.isUnstarted && match.viewerSide && <DeadlineCountdown match={match} />}
      {(match.status === 'scheduled' || !match.viewerSide) && <StakesCard match={match} />}
      {sheet === 'score' && <ScoreSheet match={match} onClose={closeSheet} />}
      {sheet === 'proposal' && <ProposalSheet match={match} onClose={closeSheet} />}
      {sheet === 'lineup' && <LineupSheet match={match} onClose={closeSheet} />}
    </MatchLayout>
  );
}
