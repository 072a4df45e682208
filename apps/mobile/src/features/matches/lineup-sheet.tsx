import type { PlayerSummary } from '@streetball/core/contract/users';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LineupPicker } from '../teams/lineup-picker';

interface LineupSheetProps {
  roster: PlayerSummary[];
  initialPlayers: PlayerSummary[];
  isSaving: boolean;
  onSave: (playerIds: string[]) => void;
  onClose: () => void;
}

/** Edits the lineup of an offer, a request or a match. */
export function LineupSheet({ roster, initialPlayers, isSaving, onSave, onClose }: LineupSheetProps): ReactNode {
  const [playerIds, setPlayerIds] = useState(initialPlayers.map((player) => player.id));
  return (
    <Sheet title="Pick your three" onClose={onClose}>
      <LineupPicker roster={roster} playerIds={playerIds} onChange={setPlayerIds} />
      <Text variant="caption" align="center">
        Pick {LINEUP_SIZE}. Only they earn court points.
      </Text>
      <Button
        label="Save lineup"
        isDisabled={playerIds.length !== LINEUP_SIZE}
        isLoading={isSaving}
        onPress={() => onSave(playerIds)}
      />
    </Sheet>
  );
}
