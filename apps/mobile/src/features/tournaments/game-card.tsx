import type { Tournament } from '@streetball/core/contract/tournaments';
import { getSlot, type BracketGame } from '@streetball/core/rules/bracket';
import { SIDES, type Side } from '@streetball/core/rules/score';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { describeGame, getSlotName } from './bracket-text';
import { findOwnSide } from './own-game';

function SlotRow({ tournament, game, side }: { tournament: Tournament; game: BracketGame; side: Side }): ReactNode {
  const { colors } = useTheme();
  const slot = getSlot(game, side);
  const { result, winnerSide } = game;
  const isWinner = winnerSide === side;
  const isEliminated = result !== null && !isWinner;
  const isProminent = slot.kind === 'entrant' && !isEliminated;
  const backgroundColor = findOwnSide(tournament, game) === side ? colors.accentSurface : undefined;
  return (
    <Row gap={6} style={{ minHeight: 36, paddingHorizontal: 8, paddingVertical: 2, backgroundColor }}>
      <Text variant="caption" size={12} style={{ minWidth: 15, flexShrink: 0 }}>
        {slot.kind === 'entrant' ? slot.seed : ''}
      </Text>
      <Text
        variant={isProminent ? 'captionStrong' : 'caption'}
        color={isProminent ? 'text' : 'textMuted'}
        numberOfLines={2}
        style={{ flex: 1 }}
      >
        {getSlotName(tournament, game, side)}
      </Text>
      {result?.kind === 'score' && (
        <Text variant="number" size={21} color={isWinner ? 'accentText' : 'textMuted'} style={{ flexShrink: 0 }}>
          {result.score[side]}
        </Text>
      )}
      {result?.kind === 'forfeit' && isEliminated && (
        <Text variant="captionStrong" size={11} color="danger" style={{ flexShrink: 0 }}>
          Forfeit
        </Text>
      )}
    </Row>
  );
}

interface GameCardProps {
  tournament: Tournament;
  game: BracketGame;
  isNext: boolean;
  onPress?: () => void;
}

export function GameCard({ tournament, game, isNext, onPress }: GameCardProps): ReactNode {
  const { colors } = useTheme();
  const style: ViewStyle = {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: isNext ? colors.accent : colors.border,
    backgroundColor: colors.surface,
  };
  const label = describeGame(tournament, game);
  const rows = SIDES.map((side) => <SlotRow key={side} tournament={tournament} game={game} side={side} />);
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {rows}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {rows}
    </View>
  );
}
