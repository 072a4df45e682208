import type { MatchSummary } from '@streetball/core/contract/matches';
import { formatScore, getOppositeSide, getWinningSide, type Score, type Side } from '@streetball/core/rules/score';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AvatarLink } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getPerspective, type MatchSide } from './match-perspective';

const NARROW_WINDOW_WIDTH = 360;
const AVATAR_SIZE = 64;

function SideColumn({ side, isRatingShown }: { side: MatchSide; isRatingShown: boolean }): ReactNode {
  const { id, kind, name, rating } = side.competitor;
  return (
    <Column flex={1} align="center">
      <AvatarLink id={id} name={name} kind={kind} size={AVATAR_SIZE} />
      <Text variant="bodyStrong" align="center" numberOfLines={2} style={{ marginTop: 6, alignSelf: 'stretch' }}>
        {name}
      </Text>
      {isRatingShown && (
        <Text variant="number" size={20} color="textMuted">
          {rating}
        </Text>
      )}
    </Column>
  );
}

function ScoreText({ score, firstSide }: { score: Score; firstSide: Side }): ReactNode {
  const size = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 56 : 74;
  const renderPoints = (side: Side): ReactNode => (
    <Text
      variant="number"
      size={size}
      color={side === getWinningSide(score) ? 'text' : 'textMuted'}
      allowFontScaling={false}
    >
      {score[side]}
    </Text>
  );
  return (
    <Row gap={4} accessible role="img" aria-label={`Score ${formatScore(score, firstSide)}`}>
      {renderPoints(firstSide)}
      <Text variant="number" size={size / 2} color="textMuted" allowFontScaling={false}>
        –
      </Text>
      {renderPoints(getOppositeSide(firstSide))}
    </Row>
  );
}

/** The viewer's side is on the left. Without a score it shows "vs" and the ratings. */
export function Scoreboard({ match, score }: { match: MatchSummary; score?: Score | null }): ReactNode {
  const { side, own, opponent } = getPerspective(match);
  return (
    <Row align="flex-start" gap={4} style={{ paddingVertical: 6 }}>
      <SideColumn side={own} isRatingShown={!score} />
      <Column justify="center" style={{ height: AVATAR_SIZE }}>
        {score ? (
          <ScoreText score={score} firstSide={side} />
        ) : (
          <Text variant="number" size={34} color="textMuted">
            VS
          </Text>
        )}
      </Column>
      <SideColumn side={opponent} isRatingShown={!score} />
    </Row>
  );
}
