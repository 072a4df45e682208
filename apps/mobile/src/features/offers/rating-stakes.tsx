import { calculateRatingRanges } from '@streetball/core/rules/rating';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { formatRange } from '../ratings/rating-texts';

/** What a win and a loss would change, from the narrowest margin to the widest. */
export function RatingStakes({ rating, opponentRating }: { rating: number; opponentRating: number }): ReactNode {
  const { win, loss } = calculateRatingRanges(rating, opponentRating);
  return (
    <Text
      variant="caption"
      aria-label={`A win gains ${win.min} to ${win.max}. A loss costs ${loss.min} to ${loss.max}.`}
    >
      Win&nbsp;
      <Text variant="captionStrong" color="success">
        +{formatRange(win)}
      </Text>{' '}
      · Loss&nbsp;
      <Text variant="captionStrong" color="danger">
        −{formatRange(loss)}
      </Text>
    </Text>
  );
}
