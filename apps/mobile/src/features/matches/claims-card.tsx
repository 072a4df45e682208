import type { Match } from '@streetball/core/contract/matches';
import { calculateRatingDelta } from '@streetball/core/rules/rating';
import { formatScore, getMargin, getOppositeSide, getWinningSide } from '@streetball/core/rules/score';
import type { Claim } from '@streetball/core/rules/score-confirmation';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { ListCard, ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { formatDelta } from '../ratings/rating-texts';
import { getPerspective } from './match-perspective';

/** What the claim would mean for the viewer's side, at today's ratings. */
function describeEffect(match: Match, claim: Claim): string {
  if (claim === 'not_played') return 'No rating change';
  const winningSide = getWinningSide(claim);
  const [winner, loser] = [match.sides[winningSide].competitor, match.sides[getOppositeSide(winningSide)].competitor];
  const delta = calculateRatingDelta(winner.rating, loser.rating, getMargin(claim));
  return winningSide === match.viewerSide
    ? `You win · rating ${formatDelta(delta)}`
    : `You lose · rating ${formatDelta(-delta)}`;
}

/** Each side's submission, with the viewer's points first. */
export function ClaimsCard({ match }: { match: Match }): ReactNode {
  const { side, own, opponent } = getPerspective(match);
  const ownTitle = match.isRepresentative ? 'You said' : 'Your captain said';
  return (
    <ListCard>
      {[own, opponent].map(
        ({ competitor: { id, kind, name }, claim }) =>
          claim && (
            <ListRow
              key={id}
              leading={<Avatar id={id} name={name} kind={kind} size={36} />}
              title={id === own.competitor.id ? ownTitle : `${name} said`}
              subtitle={match.status === 'void' ? undefined : describeEffect(match, claim)}
              trailing={
                <Text variant="number" size={claim === 'not_played' ? 20 : 30}>
                  {claim === 'not_played' ? 'Didn’t play' : formatScore(claim, side)}
                </Text>
              }
            />
          ),
      )}
    </ListCard>
  );
}
