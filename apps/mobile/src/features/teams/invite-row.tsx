import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RADII, useTheme } from '../../ui/theme';

export const ROSTER_AVATAR_SIZE = 40;

export function InviteRow({
  remainingCapacity,
  onPress,
}: {
  remainingCapacity: number;
  onPress: () => void;
}): ReactNode {
  const emptyAvatarStyle = {
    width: ROSTER_AVATAR_SIZE,
    height: ROSTER_AVATAR_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: useTheme().colors.textMuted,
  } as const;
  const emptyAvatar = (
    <Column align="center" justify="center" style={emptyAvatarStyle}>
      <Icon icon={PlusIcon} color="accentText" size={18} />
    </Column>
  );
  return (
    <ListRow
      leading={emptyAvatar}
      title="Invite a player"
      titleColor="accentText"
      subtitle={`${formatCount(remainingCapacity, 'spot')} left`}
      onPress={onPress}
    />
  );
}
