import type { CourtStanding } from '@streetball/core/contract/ratings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useProfile } from '../auth/account-provider';

const HIGHLIGHT_OVERHANG = 8;

interface StandingRowProps {
  rank: number;
  id: string;
  kind: 'player' | 'team';
  name: string;
  subtitle: string;
  value: number;
  isOwn: boolean;
}

export function openCompetitorPage(kind: 'player' | 'team', id: string): void {
  router.push(kind === 'team' ? `/teams/${id}` : `/players/${id}`);
}

/** One row of any leaderboard. It opens the player's or team's page. */
export function StandingRow({ rank, id, kind, name, subtitle, value, isOwn }: StandingRowProps): ReactNode {
  const { colors } = useTheme();
  const maxTitleLineCount = useIsLargeText() ? 2 : 1;
  const title = isOwn ? `${name} · ${kind === 'team' ? 'your team' : 'you'}` : name;
  return (
    <Touchable
      aria-label={`Rank ${rank}, ${title}, ${value}, ${subtitle}`}
      onPress={() => openCompetitorPage(kind, id)}
      style={{
        marginHorizontal: -HIGHLIGHT_OVERHANG,
        padding: HIGHLIGHT_OVERHANG,
        borderRadius: RADII.control,
        backgroundColor: isOwn ? colors.accentSurface : colors.transparent,
      }}
    >
      <Row gap={12}>
        <Text
          variant="number"
          size={18}
          color={rank === 1 ? 'gold' : 'textMuted'}
          style={{ minWidth: 24, flexShrink: 0 }}
        >
          {rank}
        </Text>
        <Avatar id={id} name={name} kind={kind} size={36} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={maxTitleLineCount}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
        <Text variant="number">{value}</Text>
      </Row>
    </Touchable>
  );
}

export function CourtStandingRow({ standing }: { standing: CourtStanding }): ReactNode {
  const { rank, player, points, winCount, lossCount } = standing;
  return (
    <StandingRow
      rank={rank}
      id={player.id}
      kind="player"
      name={player.displayName}
      subtitle={`${winCount} W · ${lossCount} L`}
      value={points}
      isOwn={player.id === useProfile().id}
    />
  );
}
