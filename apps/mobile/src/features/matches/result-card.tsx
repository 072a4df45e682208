import type { Match } from '@streetball/core/contract/matches';
import { getOppositeSide, getWinningSide, type Score, type Side } from '@streetball/core/rules/score';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { CourtBackdrop } from '../../ui/court-art';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { getCourtColor, RADII, useTheme } from '../../ui/theme';
import { formatCalendarDate } from '../../ui/time';
import { getWallClock } from '../../ui/wall-clock';
import { formatDelta } from '../ratings/rating-texts';

function ResultLine({ match, score, side }: { match: Match; score: Score; side: Side }): ReactNode {
  const { colors } = useTheme();
  const { competitor, ratingChange } = match.sides[side];
  const isWinner = side === getWinningSide(score);
  return (
    <Row gap={12} style={{ paddingHorizontal: 12, borderRadius: RADII.control, backgroundColor: colors.overlay }}>
      <Avatar id={competitor.id} name={competitor.name} kind={competitor.kind} size={42} />
      <Column flex={1}>
        <Text variant="heading" role="none" color="onColor" numberOfLines={1}>
          {competitor.name}
        </Text>
        {ratingChange && (
          <Text variant="caption" color="onColor">
            {ratingChange.ratingBefore + ratingChange.delta} ({formatDelta(ratingChange.delta)})
          </Text>
        )}
      </Column>
      <Text variant="number" size={62} color="onColor" style={{ opacity: isWinner ? 1 : 0.6 }}>
        {score[side]}
      </Text>
    </Row>
  );
}

/** The shared image. It is opaque and has square corners, because messengers fill transparency with black. */
export function ResultCard({ match, score }: { match: Match; score: Score }): ReactNode {
  const { court, scheduledAt, format, courtOutcome } = match;
  const winningSide = getWinningSide(score);
  const date = formatCalendarDate(getWallClock(scheduledAt, court.timeZone).date, 'MMM d, yyyy');
  return (
    <Column gap={18} style={{ padding: 18, overflow: 'hidden', backgroundColor: getCourtColor(court.id) }}>
      <CourtBackdrop color={useTheme().colors.onColor} opacity={0.22} />
      <Column gap={2} style={{ paddingTop: 20 }}>
        <Text variant="label" color="onColor">
          {joinDetails('Final', `Ranked ${format}`, date)}
        </Text>
        <Text variant="title" role="none" color="onColor" numberOfLines={2}>
          {court.name}
        </Text>
      </Column>
      <Column gap={8}>
        <ResultLine match={match} score={score} side={winningSide} />
        <ResultLine match={match} score={score} side={getOppositeSide(winningSide)} />
      </Column>
      <Row justify="space-between">
        <Row gap={6}>
          <Icon icon={BasketballIcon} color="accent" size={22} weight="fill" />
          <Text variant="title" role="none" size={20} color="onColor">
            Streetball
          </Text>
        </Row>
        {courtOutcome?.hasTakenCrown && <Tag tone="gold" icon={CrownIcon} label="New crown" />}
      </Row>
    </Column>
  );
}
