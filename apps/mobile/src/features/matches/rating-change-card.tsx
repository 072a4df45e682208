import type { Match } from '@streetball/core/contract/matches';
import { MAX_COUNTED_MARGIN, splitRatingDelta } from '@streetball/core/rules/rating';
import { getMargin, getWinningSide, type Score } from '@streetball/core/rules/score';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatDelta } from '../ratings/rating-texts';
import { getPerspective } from './match-perspective';
import { useCountUp } from './use-count-up';

function ExplanationRow({ text, delta }: { text: string; delta: number }): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="caption" size={14}>
        {text}
      </Text>
      <Text variant="bodyStrong" size={14} style={{ flexShrink: 0 }}>
        {formatDelta(delta)}
      </Text>
    </Row>
  );
}

interface RatingChangeCardProps {
  match: Match;
  score: Score;
  isAnimated: boolean;
}

/** Explains the change of the viewer's side, or of the winner for anyone else. */
export function RatingChangeCard({ match, score, isAnimated }: RatingChangeCardProps): ReactNode {
  const winningSide = getWinningSide(score);
  const { side, own, opponent } = getPerspective(match, match.sides[match.viewerSide ?? winningSide].competitor.id);
  const { ratingBefore = 0, delta = 0 } = own.ratingChange ?? {};
  const opponentRating = opponent.ratingChange?.ratingBefore ?? 0;
  const shownRating = useCountUp(ratingBefore, ratingBefore + delta, isAnimated);

  const isWin = side === winningSide;
  const margin = getMargin(score);
  const sign = isWin ? 1 : -1;
  const { baseDelta, marginDelta } = isWin
    ? splitRatingDelta(ratingBefore, opponentRating, margin)
    : splitRatingDelta(opponentRating, ratingBefore, margin);
  const marginNote = margin > MAX_COUNTED_MARGIN ? ` (counts up to ${MAX_COUNTED_MARGIN})` : '';

  return (
    <Card gap={10}>
      <Row
        accessible
        role="img"
        aria-label={`Rating ${ratingBefore} to ${ratingBefore + delta}, ${formatDelta(delta)}`}
      >
        <Column flex={1}>
          <Text variant="label" numberOfLines={1}>
            {match.viewerSide && match.format === '1v1' ? 'Rating' : `${own.competitor.name} · rating`}
          </Text>
          <Row gap={8}>
            <Text variant="number" size={35} color="textMuted">
              {ratingBefore}
            </Text>
            <Icon icon={ArrowRightIcon} color="textMuted" size={22} />
            <Text variant="number" size={35}>
              {shownRating}
            </Text>
          </Row>
        </Column>
        <Text variant="number" size={35} color={isWin ? 'success' : 'danger'}>
          {formatDelta(shownRating - ratingBefore)}
        </Text>
      </Row>
      <ExplanationRow
        text={`${isWin ? 'Beat' : 'Lost to'} a ${opponent.competitor.kind} rated ${opponentRating}`}
        delta={sign * baseDelta}
      />
      <Divider />
      <ExplanationRow text={`${isWin ? 'Won' : 'Lost'} by ${margin}${marginNote}`} delta={sign * marginDelta} />
    </Card>
  );
}
