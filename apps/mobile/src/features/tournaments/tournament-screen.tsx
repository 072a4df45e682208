import type { Tournament } from '@streetball/core/contract/tournaments';
import { getReadyGames, isResultLocked, type BracketGame, type GamePosition } from '@streetball/core/rules/bracket';
import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ShareButton } from '../../ui/share-button';
import { Text } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';
import { describePairing } from './bracket-text';
import { BracketView } from './bracket-view';
import { ChampionCard } from './champion-card';
import { canReseed, EntrantsSection } from './entrants-section';
import { GameResultSheet } from './game-result-sheet';
import { ManageButton, StartControls } from './organiser-controls';
import { OwnGameNotice } from './own-game-notice';
import { RegistrationControls } from './registration-controls';
import { TournamentDetails } from './tournament-details';
import { TournamentHeading } from './tournament-heading';
import { useRouteTournament } from './tournament-queries';
import { getTournamentLink } from './tournament-text';

const TITLE = 'Tournament';

interface FooterActions {
  openGame: (game: BracketGame) => void;
  shareChampionCard: () => void;
}

/** Returns null when the viewer has no action, so that the screen draws no footer. */
function renderFooter(tournament: Tournament, { openGame, shareChampionCard }: FooterActions): ReactNode {
  const { status, isOrganiser, championId, court } = tournament;
  if (status === 'registering') {
    return isOrganiser ? <StartControls tournament={tournament} /> : <RegistrationControls tournament={tournament} />;
  }
  if (status === 'live') {
    const [game] = getReadyGames(tournament.bracket);
    if (!isOrganiser || !game) return null;
    return <Button label={`Enter score · ${describePairing(tournament, game)}`} onPress={() => openGame(game)} />;
  }
  if (championId) return <Button label="Share the result" icon={ExportIcon} onPress={shareChampionCard} />;
  return <Button label="See this court" onPress={() => router.navigate(`/courts/${court.id}`)} />;
}

interface TournamentPageProps {
  tournament: Tournament;
  onRefresh: () => Promise<unknown>;
}

function TournamentPage({ tournament, onRefresh }: TournamentPageProps): ReactNode {
  const { sharing } = usePlatform();
  const championCardRef = useRef<View>(null);
  const [openPosition, setOpenPosition] = useState<GamePosition | null>(null);
  const { status, isOrganiser, bracket } = tournament;
  const editedGame = openPosition && bracket[openPosition.roundIndex]?.[openPosition.gameIndex];
  const canRecordResults = isOrganiser && status !== 'cancelled';
  const canPlay = tournament.ownEntrantId !== null || tournament.registrationOptions.length > 0;

  function openGame(game: BracketGame): void {
    if (isResultLocked(bracket, game)) showToast(ERROR_TEXTS.result_locked, InfoIcon);
    else setOpenPosition(game);
  }
  const shareChampionCard = (): void => void sharing.shareViewAsImage(championCardRef).catch(showErrorToast);

  return (
    <Screen
      title={TITLE}
      onRefresh={onRefresh}
      footer={renderFooter(tournament, { openGame, shareChampionCard })}
      actions={
        <>
          <ShareButton {...getTournamentLink(tournament)} />
          {isOrganiser && (status === 'registering' || status === 'live') && <ManageButton tournament={tournament} />}
        </>
      }
    >
      <TournamentHeading tournament={tournament} />
      {status === 'finished' && <ChampionCard ref={championCardRef} tournament={tournament} />}
      {status === 'cancelled' && (
        <Notice
          icon={XCircleIcon}
          tone="danger"
          title="This tournament is off"
          message="It was called off, or had too few entrants at the start."
        />
      )}
      {status === 'live' && <OwnGameNotice tournament={tournament} />}
      {bracket.length > 0 && (
        <BracketView tournament={tournament} onPressGame={canRecordResults ? openGame : undefined} />
      )}
      {bracket.length > 0 && canRecordResults && (
        <Text variant="caption" align="center">
          Tap a game to enter or correct its result.
          {canReseed(tournament) && ' Someone missing? Remove them below to reseed, until the first result.'}
        </Text>
      )}
      <TournamentDetails tournament={tournament} />
      {status === 'registering' && isOrganiser && canPlay && (
        <Column gap={8}>
          <RegistrationControls tournament={tournament} />
        </Column>
      )}
      <EntrantsSection tournament={tournament} />
      {editedGame && (
        <GameResultSheet tournament={tournament} game={editedGame} onClose={() => setOpenPosition(null)} />
      )}
    </Screen>
  );
}

export function TournamentScreen(): ReactNode {
  const query = useRouteTournament();
  return (
    <QueryScreen query={query} title={TITLE}>
      {(tournament) => <TournamentPage tournament={tournament} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
