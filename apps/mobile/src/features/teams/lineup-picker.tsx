import type { PlayerSummary } from '@streetball/core/contract/users';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';

interface LineupPickerProps {
  roster: PlayerSummary[];
  playerIds: string[];
  onChange: (playerIds: string[]) => void;
}

export function LineupPicker({ roster, playerIds, onChange }: LineupPickerProps): ReactNode {
  function togglePlayer(playerId: string): void {
    // A fourth pick replaces the third, so that a substitution takes one tap.
    if (playerIds.includes(playerId)) onChange(playerIds.filter((id) => id !== playerId));
    else onChange([...playerIds.slice(0, LINEUP_SIZE - 1), playerId]);
  }

  // Every chip has an icon, so that a toggle does not change its width and move the others.
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {roster.map(({ id, displayName }) => (
        <Chip
          key={id}
          role="checkbox"
          label={displayName}
          icon={playerIds.includes(id) ? CheckCircleIcon : PlusCircleIcon}
          isSelected={playerIds.includes(id)}
          onPress={() => togglePlayer(id)}
        />
      ))}
    </Row>
  );
}
