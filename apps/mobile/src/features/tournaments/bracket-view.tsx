import type { Tournament } from '@streetball/core/contract/tournaments';
import { getReadyGames, type BracketGame } from '@streetball/core/rules/bracket';
import { getRoundName, getShortRoundName } from '@streetball/core/rules/bracket-labels';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { CONNECTOR_WIDTH, ElbowConnector, StraightConnector } from './bracket-connectors';
import { GameCard } from './game-card';
import { findOwnGame, findOwnSide } from './own-game';

/** At a font scale of 1. In a narrower window, two rounds side by side would truncate most names. */
const MIN_TWO_COLUMN_WIDTH = 300;
const MAX_FULL_NAME_TAB_COUNT = 3;

interface BracketViewProps {
  tournament: Tournament;
  /** Called for a game with two entrants. Omit it for a viewer who cannot record results. */
  onPressGame?: (game: BracketGame) => void;
}

/** The game to highlight: the viewer's own when it is ready, otherwise the first ready one. */
function findNextGame(tournament: Tournament): BracketGame | undefined {
  if (tournament.status !== 'live') return undefined;
  const ownGame = findOwnGame(tournament);
  return ownGame?.status === 'ready' && !tournament.isOrganiser ? ownGame : getReadyGames(tournament.bracket)[0];
}

/** Shows the selected round beside the next one. Until a round is selected, it follows the next game. */
export function BracketView({ tournament, onPressGame }: BracketViewProps): ReactNode {
  const { bracket } = tournament;
  const { width, fontScale } = useWindowDimensions();
  const [selectedRoundIndex, setSelectedRoundIndex] = useState<number | null>(null);
  const nextGame = findNextGame(tournament);
  const finalIndex = bracket.length - 1;
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * fontScale;
  // With two columns the final appears beside the semi-finals, whose scores then stay in view.
  const maxDefaultIndex = hasTwoColumns ? Math.max(0, finalIndex - 1) : finalIndex;
  const defaultIndex = Math.min(nextGame?.roundIndex ?? finalIndex, maxDefaultIndex);
  // Reseeding can remove a round.
  const roundIndex = Math.min(selectedRoundIndex ?? defaultIndex, finalIndex);
  const games = bracket[roundIndex] ?? [];
  const followingGames = hasTwoColumns ? bracket[roundIndex + 1] : undefined;

  const getTabLabel = hasTwoColumns && bracket.length <= MAX_FULL_NAME_TAB_COUNT ? getRoundName : getShortRoundName;
  const isOwnWin = (game: BracketGame): boolean =>
    game.winnerSide !== null && game.winnerSide === findOwnSide(tournament, game);

  function renderGame(game: BracketGame): ReactNode {
    const hasTwoEntrants = game.status === 'ready' || game.status === 'completed';
    const onPress = onPressGame && hasTwoEntrants ? () => onPressGame(game) : undefined;
    return (
      <Column flex={1} style={{ paddingVertical: 7 }}>
        <GameCard tournament={tournament} game={game} isNext={game === nextGame} onPress={onPress} />
      </Column>
    );
  }

  function renderPair(followingGame: BracketGame): ReactNode {
    const { gameIndex } = followingGame;
    return (
      <Row key={gameIndex} gap={0} style={{ marginRight: -CONNECTOR_WIDTH }}>
        <Column flex={1}>
          {games.slice(2 * gameIndex, 2 * gameIndex + 2).map((game) => (
            <Row key={game.gameIndex} gap={0}>
              {renderGame(game)}
              <ElbowConnector gameIndex={game.gameIndex} isOwnPath={isOwnWin(game)} />
            </Row>
          ))}
        </Column>
        <StraightConnector isOwnPath={findOwnSide(tournament, followingGame) !== undefined} />
        <Row flex={1} gap={0} style={{ alignSelf: 'stretch' }}>
          {renderGame(followingGame)}
          {followingGame.roundIndex < finalIndex ? (
            <ElbowConnector gameIndex={gameIndex} isOwnPath={isOwnWin(followingGame)} />
          ) : (
            <Column style={{ width: CONNECTOR_WIDTH }} />
          )}
        </Row>
      </Row>
    );
  }

  return (
    <Column gap={4}>
      <Row wrap gap={6} style={{ rowGap: 0 }}>
        {bracket.map((_round, index) => (
          <Chip
            key={index}
            label={getTabLabel(index, bracket.length)}
            isSelected={index === roundIndex}
            onPress={() => setSelectedRoundIndex(index)}
          />
        ))}
      </Row>
      <Animated.View key={roundIndex} entering={FadeIn.duration(160)}>
        {followingGames?.map(renderPair) ?? games.map((game) => <Row key={game.gameIndex}>{renderGame(game)}</Row>)}
      </Animated.View>
    </Column>
  );
}
