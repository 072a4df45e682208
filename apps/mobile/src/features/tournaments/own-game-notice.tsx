import type { Tournament } from '@streetball/core/contract/tournaments';
import { getGameName } from '@streetball/core/rules/bracket-labels';
import { getOppositeSide } from '@streetball/core/rules/score';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { getSlotName } from './bracket-text';
import { findOwnGame, findOwnSide } from './own-game';

/** Tells an entrant of a live tournament where they stand. */
export function OwnGameNotice({ tournament }: { tournament: Tournament }): ReactNode {
  const game = findOwnGame(tournament);
  const side = game && findOwnSide(tournament, game);
  if (!game || !side) return null;
  const gameName = getGameName(game.roundIndex, tournament.bracket.length);
  const opponentName = getSlotName(tournament, game, getOppositeSide(side));

  if (game.status === 'ready') {
    return (
      <Notice
        tone="accent"
        icon={BasketballIcon}
        title="Your game is ready"
        message={`${gameName} vs ${opponentName}`}
      />
    );
  }
  if (game.status === 'waiting') {
    return (
      <Notice
        icon={ClockIcon}
        title={`You’re in the ${gameName.toLowerCase()}`}
        message={`Opponent: ${opponentName}`}
      />
    );
  }
  const cause = game.result?.kind === 'score' ? `Lost to ${opponentName}` : 'Forfeit';
  return <Notice icon={InfoIcon} title="You’re out" message={joinDetails(gameName, cause)} />;
}
