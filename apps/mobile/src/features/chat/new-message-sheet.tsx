import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../ui/theme';
import { PlayerPickerSheet } from '../players/player-picker-sheet';
import { useOpenDirectMessage } from './use-open-direct-message';

export function NewMessageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { colors } = useTheme();
  const { openDirectMessage, pendingPlayerId } = useOpenDirectMessage(onClose);
  return (
    <PlayerPickerSheet
      title="New message"
      onClose={onClose}
      onSelect={({ id }) => pendingPlayerId === null && openDirectMessage(id)}
      renderAction={({ id }) =>
        id === pendingPlayerId && <ActivityIndicator aria-label="Opening the chat" color={colors.textMuted} />
      }
    />
  );
}
