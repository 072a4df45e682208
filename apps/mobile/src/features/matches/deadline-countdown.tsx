import type { Match } from '@streetball/core/contract/matches';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@streetball/core/rules/durations';
import {
  DISPUTE_REPORT_DELAY_MS,
  DISPUTE_TIMEOUT_MS,
  NO_SUBMISSION_TIMEOUT_MS,
  SINGLE_SUBMISSION_TIMEOUT_MS,
} from '@streetball/core/rules/score-confirmation';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { formatDuration } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { getClaimedScore } from './match-perspective';

const MAX_CLOCK_DURATION_MS = 3 * DAY_MS;

/** "30:59:07" */
function formatClock(durationMs: number): string {
  const parts = [durationMs / HOUR_MS, (durationMs / MINUTE_MS) % 60, (durationMs / SECOND_MS) % 60];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

function describeDispute(remainingMs: number): string {
  const isReported = DISPUTE_TIMEOUT_MS - remainingMs >= DISPUTE_REPORT_DELAY_MS;
  const nextStep = isReported ? 'We’ve asked a moderator to look.' : 'After 48 hours, we ask a moderator to look.';
  return `Ratings don’t move until you agree. ${nextStep} If time runs out, it shows on both profiles.`;
}

function describeDeadline(
  { status, sides }: Match,
  remainingMs: number,
): { title: string; message: string; timeoutMs: number } {
  if (status === 'disputed') {
    return { title: 'Void in', message: describeDispute(remainingMs), timeoutMs: DISPUTE_TIMEOUT_MS };
  }
  if (status === 'scheduled') {
    return {
      title: 'Score due in',
      message: 'Without one, the match is void.',
      timeoutMs: NO_SUBMISSION_TIMEOUT_MS,
    };
  }
  const timeoutMs = SINGLE_SUBMISSION_TIMEOUT_MS;
  return getClaimedScore(sides.a.claim ?? sides.b.claim)
    ? { title: 'Counts in', message: 'This score stands unless it’s disputed.', timeoutMs }
    : { title: 'Void in', message: 'The match is void unless a score is entered by then.', timeoutMs };
}

export function DeadlineCountdown({ match }: { match: Match }): ReactNode {
  const { colors } = useTheme();
  const now = useNow(SECOND_MS);
  if (!match.deadlineAt) return null;

  const timeUntilDeadlineMs = Date.parse(match.deadlineAt) - now.getTime();
  const { title, message, timeoutMs } = describeDeadline(match, timeUntilDeadlineMs);
  const remainingMs = Math.min(Math.max(timeUntilDeadlineMs, 0), timeoutMs);
  const barStyle = { height: 6, borderRadius: RADII.pill };
  return (
    <Card tone="accent">
      <Row accessible role="timer" aria-label={`${title} ${formatDuration(remainingMs)}`}>
        <Icon icon={TimerIcon} color="accentText" size={22} weight="fill" />
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {title}
        </Text>
        <Text variant="number" size={30} color="accentText">
          {remainingMs > MAX_CLOCK_DURATION_MS ? formatDuration(remainingMs) : formatClock(remainingMs)}
        </Text>
      </Row>
      <View style={[barStyle, { backgroundColor: colors.background }]}>
        <View style={[barStyle, { width: `${(100 * remainingMs) / timeoutMs}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text variant="caption">{message}</Text>
    </Card>
  );
}
