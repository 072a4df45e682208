import type { MatchSummary } from '@streetball/core/contract/matches';
import { isMatchUnstarted } from '@streetball/core/rules/matches';
import { router } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { formatMatchup } from '../matches/match-perspective';

/** `matches` is soonest first. Renders nothing without a match that has yet to start. */
export function NextMatchNotice({ matches }: { matches: MatchSummary[] }): ReactNode {
  const now = useNow();
  const match = matches.find(({ status, scheduledAt }) =>
    isMatchUnstarted({ status, scheduledAt: new Date(scheduledAt) }, now),
  );
  if (!match) return null;
  return (
    <Notice
      icon={ClockIcon}
      title={`Up next ${formatMatchup(match)}`}
      message={joinDetails(formatDayAndTime(match.scheduledAt, match.court.timeZone, now), match.court.name)}
      onPress={() => router.push(`/matches/${match.id}`)}
    />
  );
}
