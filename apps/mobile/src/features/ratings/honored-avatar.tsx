import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';

const RING_WIDTH = 2;
const RING_GAP = 2;

type HonoredAvatarProps = ComponentProps<typeof Avatar> & { icon: IconComponent; size: number };

/** An avatar in a gold ring, under a crown or a trophy. */
export function HonoredAvatar({ icon, ...avatar }: HonoredAvatarProps): ReactNode {
  const borderRadius = avatar.size * (avatar.kind === 'team' ? 0.28 : 0.5) + RING_WIDTH + RING_GAP;
  const borderColor = useTheme().colors.gold;
  return (
    <Column align="center">
      <Icon icon={icon} color="gold" weight="fill" size={Math.round(avatar.size * 0.4)} />
      <View style={{ marginTop: -2, padding: RING_GAP, borderWidth: RING_WIDTH, borderRadius, borderColor }}>
        <Avatar {...avatar} />
      </View>
    </Column>
  );
}
