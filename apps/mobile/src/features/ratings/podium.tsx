import type { LeaderboardEntry } from '@streetball/core/contract/ratings';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { HonoredAvatar } from './honored-avatar';
import { openCompetitorPage } from './standing-row';

export const PODIUM_SIZE = 3;
// A step is a third of the screen wide at every text size.
const MAX_NAME_FONT_SCALE = 1.3;

/** From left to right: the index of the entry and the height of its step. */
const STEPS = [
  { entryIndex: 1, height: 78 },
  { entryIndex: 0, height: 102 },
  { entryIndex: 2, height: 64 },
];

function PodiumStep({ entry, height }: { entry: LeaderboardEntry; height: number }): ReactNode {
  const { colors } = useTheme();
  const { id, kind, name, rank, rating } = entry;
  const isFirst = rank === 1;
  return (
    <Touchable
      aria-label={`Rank ${rank}, ${name}, ${rating}`}
      onPress={() => openCompetitorPage(kind, id)}
      style={{ flex: 1, gap: 4 }}
    >
      <Column align="center">
        {isFirst ? (
          <HonoredAvatar icon={TrophyIcon} id={id} name={name} kind={kind} size={62} />
        ) : (
          <Avatar id={id} name={name} kind={kind} size={52} />
        )}
      </Column>
      <Text variant="bodyStrong" size={14} align="center" numberOfLines={2} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
        {name}
      </Text>
      <Column
        align="center"
        style={{
          minHeight: height,
          paddingTop: 8,
          borderTopLeftRadius: RADII.control,
          borderTopRightRadius: RADII.control,
          backgroundColor: isFirst ? colors.goldSurface : colors.surfaceRaised,
        }}
      >
        <Text variant="number" size={26} color={isFirst ? 'gold' : 'text'}>
          {rating}
        </Text>
        <Text variant="caption">#{rank}</Text>
      </Column>
    </Touchable>
  );
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  return (
    <Row align="flex-end" gap={6} style={{ paddingTop: 6, paddingBottom: 12 }}>
      {STEPS.map(({ entryIndex, height }) => {
        const entry = entries[entryIndex];
        return entry && <PodiumStep key={entry.id} entry={entry} height={height} />;
      })}
    </Row>
  );
}
