import type { PlayerSummary } from '@streetball/core/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { getAvatarColor, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

/** The first letters of the first two words, where a capital letter also starts a word: "JayRock" gives "JR". */
function getInitials(name: string): string {
  const words = name.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[\s_.-]+/);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  id: string;
  name: string;
  kind?: 'player' | 'team';
  size?: number;
}

export function Avatar({ id, name, kind = 'player', size = 44 }: AvatarProps): ReactNode {
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * (kind === 'team' ? 0.28 : 0.5),
        backgroundColor: getAvatarColor(id),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant="number" size={Math.round(size * 0.42)} color="onColor" allowFontScaling={false}>
        {size < 32 ? Array.from(initials)[0] : initials}
      </Text>
    </View>
  );
}

/** Opens the page of the player or team. Do not nest it in another control. */
export function AvatarLink(props: AvatarProps): ReactNode {
  const { id, name, kind = 'player', size = 44 } = props;
  return (
    <Touchable
      aria-label={`Open ${name}`}
      hitSlop={Math.max(0, (TOUCH_TARGET_SIZE - size) / 2)}
      onPress={() => router.push(kind === 'team' ? `/teams/${id}` : `/players/${id}`)}
    >
      <Avatar {...props} />
    </Touchable>
  );
}

export function AvatarStack({ players }: { players: PlayerSummary[] }): ReactNode {
  const borderColor = useTheme().colors.surface;
  return (
    <Row gap={0}>
      {players.slice(0, 3).map(({ id, displayName }, index) => (
        <View key={id} style={{ marginLeft: index === 0 ? 0 : -11, borderWidth: 2, borderRadius: 16, borderColor }}>
          <Avatar id={id} name={displayName} size={28} />
        </View>
      ))}
    </Row>
  );
}
