import type { PublicPlayer } from '@streetball/core/contract/players';
import type { Run } from '@streetball/core/contract/runs';
import { isSkillInRange } from '@streetball/core/rules/runs';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { useShareLink } from '../../ui/share-button';
import { Tag } from '../../ui/tag';
import { InviteButton, InvitedTag } from '../players/invite-controls';
import { PlayerPickerSheet } from '../players/player-picker-sheet';
import { useCacheRun } from './run-queries';
import { buildRunLink } from './run-text';

function InviteAction({ run, player }: { run: Run; player: PublicPlayer }): ReactNode {
  const invitePlayer = useApiMutation('inviteRunPlayer', { onSuccess: useCacheRun() });
  if (run.invitedPlayerIds.includes(player.id)) return <InvitedTag />;
  if (!isSkillInRange(player.skillLevel, run)) return <Tag label="Outside limit" />;
  return (
    <InviteButton
      player={player}
      isLoading={invitePlayer.isPending}
      onPress={() => invitePlayer.mutate({ runId: run.id, playerId: player.id })}
    />
  );
}

export function InvitePlayersSheet({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const shareLink = useShareLink();
  return (
    <PlayerPickerSheet
      title="Invite players"
      excludedIds={[run.host, ...run.players].flatMap((player) => player?.id ?? [])}
      renderAction={(player) => <InviteAction run={run} player={player} />}
      onClose={onClose}
    >
      <Button label="Share the link" icon={ExportIcon} onPress={() => shareLink(buildRunLink(run))} />
    </PlayerPickerSheet>
  );
}
