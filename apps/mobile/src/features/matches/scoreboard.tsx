import type { MatchSummary } from '@streetball/core/contract/matches';
import { formatScore, getOppositeSide, getWinningSide, type Score, type Side } from '@streetball/core/rules/score';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AvatarLink } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { getPerspective, type MatchSide } from './match-perspective';

const AVATAR_SIZE = 64;

interface SideColumnProps {
  side: MatchSide;
  align: 'flex-start' | 'center' | 'flex-end';
  isRatingShown: boolean;
}

function SideColumn({ side, align, isRatingShown }: SideColumnProps): ReactNode {
  const { id, kind, name, rating } = side.competitor;
  return (
    <Column flex={1} align={align}>
      <AvatarLink id={id} name={name} kind={kind} size={AVATAR_SIZE} />
      <Text
        variant="bodyStrong"
        align="center"
        numberOfLines={2}
        style={{ marginTop: 6, minWidth: AVATAR_SIZE, maxWidth: '100%' }}
      >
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
  const size = useIsNarrowWindow() ? 54 : 74;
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
    <Row align="flex-start" gap={24} style={{ marginVertical: 6 }}>
      <SideColumn side={own} align={score ? 'flex-start' : 'center'} isRatingShown={!score} />
      {/* The score is out of the flow, so that each name has half of the width. */}
      <Column align="center" justify="center" style={styles.center}>
        {score ? (
          <ScoreText score={score} firstSide={side} />
        ) : (
          <Text variant="number" size={34} color="textMuted">
            VS
          </Text>
        )}
      </Column>
      <SideColumn side={opponent} align={score ? 'flex-end' : 'center'} isRatingShown={!score} />
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', top: 0, left: 0, right: 0, height: AVATAR_SIZE, pointerEvents: 'none' },
});
