import type { ActivePlayerPage, PlayerPage } from '@streetball/core/contract/players';
import { router, useLocalSearchParams } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { useBlockPlayer } from '../blocks/use-block-player';
import { useOpenDirectMessage } from '../chat/use-open-direct-message';
import { openCase } from '../moderation/open-case';
import { openReportForm } from '../reports/open-report-form';
import { useTeamInvitationActions } from '../teams/use-team-invitation-actions';
import { PlayerProfile, PlayerProfileSkeleton } from './player-profile';
import { usePlayerPage } from './use-player-page';

const TITLE = 'Player';

function PlayerMenuButton({ page }: { page: Exclude<PlayerPage, { status: 'deleted' }> }): ReactNode {
  const { showActions } = useSheets();
  const { isModerator } = useProfile();
  const { blockPlayer, unblockPlayer, isPending } = useBlockPlayer();
  const invitationActions = useTeamInvitationActions(page);
  const { id, displayName } = page;

  function showMenu(): void {
    showActions(displayName, [
      ...(page.status === 'active' && !page.isBlocked ? invitationActions : []),
      isModerator && { label: 'Moderate', icon: GavelIcon, onPress: () => openCase('user', id) },
      {
        label: 'Report',
        description: 'Tell the moderators',
        icon: FlagIcon,
        onPress: () => openReportForm('user', id),
      },
      page.isBlocked
        ? { label: 'Unblock', icon: ProhibitIcon, onPress: () => unblockPlayer(page) }
        : {
            label: 'Block',
            description: 'Stop their messages, challenges and invitations',
            icon: ProhibitIcon,
            isDestructive: true,
            onPress: () => blockPlayer(page),
          },
    ]);
  }
  return <IconButton label="Player options" icon={DotsThreeIcon} isLoading={isPending} onPress={showMenu} />;
}

function BlockedFooter({ player }: { player: ActivePlayerPage }): ReactNode {
  const { unblockPlayer, isPending } = useBlockPlayer();
  return (
    <>
      <Text
        variant="caption"
        align="center"
      >{`You blocked ${player.displayName}. Unblock to message or challenge.`}</Text>
      <Button label="Unblock" variant="secondary" isLoading={isPending} onPress={() => unblockPlayer(player)} />
    </>
  );
}

function ContactFooter({ player }: { player: ActivePlayerPage }): ReactNode {
  const { isUnderSixteen } = useProfile();
  const { openDirectMessage, pendingPlayerId } = useOpenDirectMessage();
  return (
    <ButtonRow>
      <Button
        label="Message"
        icon={ChatCircleIcon}
        variant={isUnderSixteen ? 'primary' : 'secondary'}
        flex={1}
        isLoading={pendingPlayerId !== null}
        onPress={() => openDirectMessage(player.id)}
      />
      <Button
        label={isUnderSixteen ? 'Ranked is 16+' : 'Challenge'}
        icon={isUnderSixteen ? undefined : SwordIcon}
        flex={1}
        isDisabled={isUnderSixteen}
        onPress={() => router.push({ pathname: '/offers/new', params: { format: '1v1', opponentId: player.id } })}
      />
    </ButtonRow>
  );
}

function renderFooter(page: PlayerPage): ReactNode {
  if (page.status !== 'active' || page.isSelf) return null;
  return page.isBlocked ? <BlockedFooter player={page} /> : <ContactFooter player={page} />;
}

export function PlayerScreen(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const query = usePlayerPage(playerId);
  const viewerId = useProfile().id;
  return (
    <QueryScreen title={TITLE} query={query} skeleton={<PlayerProfileSkeleton />}>
      {(page) => (
        <Screen
          title={TITLE}
          onRefresh={query.refetch}
          actions={page.status !== 'deleted' && page.id !== viewerId && <PlayerMenuButton page={page} />}
          footer={renderFooter(page)}
        >
          <PlayerProfile page={page} />
        </Screen>
      )}
    </QueryScreen>
  );
}
