import type { PlayerSummary } from '@streetball/core/contract/users';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Tag } from '../../ui/tag';

interface InviteButtonProps {
  player: PlayerSummary;
  isLoading: boolean;
  onPress: () => void;
}

export function InviteButton({ player, isLoading, onPress }: InviteButtonProps): ReactNode {
  return (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${player.displayName}`}
      variant="secondary"
      size="small"
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

export function InvitedTag(): ReactNode {
  return <Tag tone="success" icon={CheckCircleIcon} label="Invited" />;
}
