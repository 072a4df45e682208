import type { CourtPresence } from '@streetball/core/contract/check-ins';
import { router } from 'expo-router';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { formatDuration } from '../../ui/time';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNow } from '../../ui/use-now';

const AVATAR_SIZE = 44;

function useCellStyle(): ViewStyle {
  return { width: useIsLargeText() ? 110 : 62, alignItems: 'center', gap: 4 };
}

function UnnamedPlayersCell({ count }: { count: number }): ReactNode {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return (
    <Column accessible aria-label={`${count} not named`} style={useCellStyle()}>
      <Column
        align="center"
        justify="center"
        style={{ width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2, backgroundColor }}
      >
        <Text variant="number" size={18} color="textMuted" allowFontScaling={false}>
          +{count}
        </Text>
      </Column>
      <Text variant="caption" size={12} numberOfLines={1}>
        Private
      </Text>
    </Column>
  );
}

export function WhoIsPlaying({ presence }: { presence: CourtPresence }): ReactNode {
  const now = useNow();
  const cellStyle = useCellStyle();
  const { players, playerCount, checkInExpiresAt } = presence;
  if (playerCount === 0) {
    return (
      <Row gap={6}>
        <Icon icon={BasketballIcon} color="textMuted" size={16} weight="regular" />
        <Text variant="caption">Nobody’s checked in. Be the first when you get here.</Text>
      </Row>
    );
  }
  return (
    <Card gap={12} style={{ overflow: 'hidden' }}>
      <Row justify="space-between" wrap>
        <Row gap={6}>
          <Icon icon={BasketballIcon} color="success" size={20} weight="fill" />
          <Text variant="heading" size={22} color="success" aria-live="polite">
            {playerCount} playing now
          </Text>
        </Row>
        {checkInExpiresAt && (
          <Text variant="caption">
            Checked in · {formatDuration(Date.parse(checkInExpiresAt) - now.getTime())} left
          </Text>
        )}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -14 }}
        contentContainerStyle={{ gap: 2, paddingHorizontal: 6 }}
      >
        {players.map(({ id, displayName }) => (
          <Touchable key={id} style={cellStyle} onPress={() => router.push(`/players/${id}`)}>
            <Avatar id={id} name={displayName} size={AVATAR_SIZE} />
            <Text variant="caption" size={12} color="text" numberOfLines={1} style={{ maxWidth: '100%' }}>
              {displayName}
            </Text>
          </Touchable>
        ))}
        {playerCount > players.length && <UnnamedPlayersCell count={playerCount - players.length} />}
      </ScrollView>
    </Card>
  );
}
