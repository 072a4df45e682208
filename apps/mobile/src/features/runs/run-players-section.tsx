import type { Run } from '@streetball/core/contract/runs';
import { isRunActive } from '@streetball/core/rules/runs';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useJoinRun } from './run-queries';
import { describeRemainingCapacity } from './run-text';
import { useSelectRunPlayer } from './use-select-run-player';

const AVATAR_SIZE = 52;

function useColumnCount(): number {
  return useIsLargeText() ? 3 : 5;
}

function useCellStyle(): ViewStyle {
  return { width: `${100 / useColumnCount()}%`, alignItems: 'center', gap: 4, paddingHorizontal: 2 };
}

function PlaceholderAvatar({ isOccupied }: { isOccupied: boolean }): ReactNode {
  const { colors } = useTheme();
  const outline = { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted } as const;
  return (
    <Column
      align="center"
      justify="center"
      style={[
        { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
        isOccupied ? { backgroundColor: colors.surfaceRaised } : outline,
      ]}
    >
      <Icon icon={isOccupied ? UserIcon : PlusIcon} color="textMuted" weight={isOccupied ? 'fill' : 'regular'} />
    </Column>
  );
}

function UnnamedPlayerCell(): ReactNode {
  return (
    <View style={useCellStyle()}>
      <PlaceholderAvatar isOccupied />
      <Text variant="caption" size={12}>
        Player
      </Text>
    </View>
  );
}

function EmptyCell({ run, onInvite }: { run: Run; onInvite: () => void }): ReactNode {
  const joinRun = useJoinRun();
  const cellStyle = useCellStyle();
  const avatar = <PlaceholderAvatar isOccupied={false} />;
  if (run.isHost || run.isJoined) {
    return (
      <Touchable aria-label="Open spot: invite a player" style={cellStyle} onPress={onInvite}>
        {avatar}
      </Touchable>
    );
  }
  if (run.joinRefusalReason !== null) return <View style={cellStyle}>{avatar}</View>;
  return (
    <Touchable
      aria-label="Open spot: take it"
      disabled={joinRun.isPending}
      style={cellStyle}
      onPress={() => joinRun.mutate({ runId: run.id })}
    >
      {avatar}
    </Touchable>
  );
}

function CapacityBar({ run }: { run: Run }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={3}>
      {Array.from({ length: run.playerCap }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 6,
            borderRadius: 3,
            backgroundColor: index < run.playerCount ? colors.accent : colors.surfaceRaised,
          }}
        />
      ))}
    </Row>
  );
}

function describePlayerCount({ status, playerCount, playerCap }: Run): string {
  if (status === 'done') return `${playerCount} played`;
  return status === 'cancelled' ? `${playerCount} had joined` : `${playerCount} of ${playerCap} in`;
}

export function RunPlayersSection({ run, onInvite }: { run: Run; onInvite: () => void }): ReactNode {
  const selectPlayer = useSelectRunPlayer(run);
  const columnCount = useColumnCount();
  const cellStyle = useCellStyle();
  const { players, playerCount, playerCap } = run;
  const isActive = isRunActive(run.status);
  // Empty cells complete the last row only, so that a large cap does not push the note off the screen.
  const cellCount = isActive
    ? Math.min(playerCap, columnCount * Math.ceil((playerCount + 1) / columnCount))
    : playerCount;
  return (
    <Section
      title={describePlayerCount(run)}
      detail={
        isActive
          ? joinDetails(describeRemainingCapacity(run), run.waitlistLength > 0 && `${run.waitlistLength} waiting`)
          : undefined
      }
      gap={12}
    >
      {isActive && <CapacityBar run={run} />}
      <Row wrap gap={0} align="flex-start" style={{ rowGap: 14, marginHorizontal: -4 }}>
        {players.map((player) => (
          <Touchable key={player.id} style={cellStyle} onPress={() => selectPlayer(player)}>
            <Avatar id={player.id} name={player.displayName} size={AVATAR_SIZE} />
            <Column align="center" style={{ maxWidth: '100%' }}>
              <Text variant="caption" size={12} color="text" numberOfLines={1}>
                {player.displayName}
              </Text>
              {player.id === run.host?.id && (
                <Text variant="captionStrong" size={11} color="accentText">
                  Host
                </Text>
              )}
            </Column>
          </Touchable>
        ))}
        {Array.from({ length: playerCount - players.length }, (_, index) => (
          <UnnamedPlayerCell key={index} />
        ))}
        {Array.from({ length: cellCount - playerCount }, (_, index) => (
          <EmptyCell key={index} run={run} onInvite={onInvite} />
        ))}
      </Row>
    </Section>
  );
}
