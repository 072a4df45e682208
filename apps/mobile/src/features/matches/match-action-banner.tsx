import type { MatchSummary } from '@streetball/core/contract/matches';
import type { MatchAction } from '@streetball/core/rules/matches';
import { formatScore } from '@streetball/core/rules/score';
import { router } from 'expo-router';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { formatDayAndTime, formatDuration } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { getPerspective } from './match-perspective';

function describeAction(match: MatchSummary, action: MatchAction, now: Date): { title: string; message: string } {
  const { side, opponent } = getPerspective(match);
  const { name } = opponent.competitor;
  const remainingTime = formatDuration(Date.parse(match.deadlineAt ?? match.scheduledAt) - now.getTime());
  const start = formatDayAndTime(match.scheduledAt, match.court.timeZone, now);
  switch (action) {
    case 'answer_proposal':
      return { title: `${name} proposed a new time`, message: `Now set for ${start}` };
    case 'complete_lineup':
      return { title: `Fill your lineup vs ${name}`, message: start };
    case 'enter_score':
      return { title: `Enter your score vs ${name}`, message: `Void in ${remainingTime} without one` };
    case 'resolve_dispute':
      return { title: `Settle your dispute with ${name}`, message: `Agree within ${remainingTime}, or it’s void` };
    case 'confirm_score':
      return opponent.claim === null || opponent.claim === 'not_played'
        ? { title: `${name} says you didn’t play`, message: `Void in ${remainingTime} unless you answer` }
        : {
            title: `Confirm ${formatScore(opponent.claim, side)} vs ${name}`,
            message: `Counts automatically in ${remainingTime}`,
          };
  }
}

/** Leads to a match that needs the viewer. Renders nothing for any other match. */
export function MatchActionBanner({ match }: { match: MatchSummary }): ReactNode {
  const now = useNow();
  if (!match.requiredAction) return null;
  return (
    <Notice
      tone="accent"
      icon={TimerIcon}
      {...describeAction(match, match.requiredAction, now)}
      onPress={() => router.push(`/matches/${match.id}`)}
    />
  );
}
