import type { TeamPage } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, ButtonRow } from '../../ui/button';
import { Text } from '../../ui/text';
import { InvitationButtons } from './invitation-buttons';
import { getRemainingCapacity } from './roster-capacity';
import { useJoinTeam } from './team-queries';

interface TeamFooterProps {
  team: TeamPage;
  onInvite: () => void;
}

/** A captain's main action is to complete the roster, and then to post an offer. */
function MemberFooter({ team, onInvite }: TeamFooterProps): ReactNode {
  const { isCaptain, rosterRefusalReason } = team;
  const canPostOffer = isCaptain && rosterRefusalReason === null;
  const needsInvitees = isCaptain && rosterRefusalReason === 'roster_too_small' && getRemainingCapacity(team) > 0;
  return (
    <ButtonRow>
      <Button
        label="Team chat"
        icon={ChatCircleIcon}
        variant={canPostOffer || needsInvitees ? 'secondary' : 'primary'}
        flex={1}
        onPress={() => router.push(`/chats/${team.channelId}`)}
      />
      {needsInvitees && <Button label="Invite players" flex={1} onPress={onInvite} />}
      {canPostOffer && (
        <Button label="Post offer" flex={1} onPress={() => router.push(`/offers/new?format=3v3&teamId=${team.id}`)} />
      )}
    </ButtonRow>
  );
}

function VisitorButtons({ team }: { team: TeamPage }): ReactNode {
  const joinTeam = useJoinTeam();
  const withdrawRequest = useApiMutation('leaveTeam');
  const input = { teamId: team.id };
  const hasRequested = team.viewerStatus === 'requested';
  return (
    <ButtonRow>
      {hasRequested && (
        <Button
          label="Cancel request"
          variant="secondary"
          flex={1}
          isLoading={withdrawRequest.isPending}
          onPress={() => withdrawRequest.mutate(input)}
        />
      )}
      {!hasRequested && team.isRecruiting && (
        <Button
          label="Ask to join"
          variant={team.canChallenge ? 'secondary' : 'primary'}
          flex={1}
          isDisabled={team.joinRefusalReason !== null}
          isLoading={joinTeam.isPending}
          onPress={() => joinTeam.mutate(input)}
        />
      )}
      {team.canChallenge && (
        <Button
          label="Challenge"
          icon={SwordIcon}
          flex={1}
          onPress={() => router.push(`/offers/new?format=3v3&opponentId=${team.id}`)}
        />
      )}
    </ButtonRow>
  );
}

function getFooterText({ viewerStatus, isRecruiting, joinRefusalReason }: TeamPage): string | null {
  if (viewerStatus === 'requested') return 'You asked to join. The captain decides.';
  if (joinRefusalReason && (isRecruiting || viewerStatus === 'invited')) return ERROR_TEXTS[joinRefusalReason];
  return viewerStatus === 'invited' ? 'You’re invited to this team' : null;
}

export function hasTeamFooter(team: TeamPage): boolean {
  return team.viewerStatus !== null || team.isRecruiting || team.canChallenge;
}

export function TeamFooter({ team, onInvite }: TeamFooterProps): ReactNode {
  if (team.viewerStatus === 'active') return <MemberFooter team={team} onInvite={onInvite} />;
  const text = getFooterText(team);
  return (
    <>
      {text && (
        <Text variant="caption" align="center">
          {text}
        </Text>
      )}
      {team.viewerStatus === 'invited' ? (
        <InvitationButtons team={team} isJoinDisabled={team.joinRefusalReason !== null} />
      ) : (
        <VisitorButtons team={team} />
      )}
    </>
  );
}
