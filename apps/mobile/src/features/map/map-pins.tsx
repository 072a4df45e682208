import type { CourtSummary } from '@streetball/core/contract/courts';
import type { Coordinates } from '@streetball/core/rules/geography';
import { router } from 'expo-router';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { memo, type ReactNode } from 'react';
import darkPinImage from '../../../assets/court-pin-dark.png';
import lightPinImage from '../../../assets/court-pin-light.png';
import { usePlatform } from '../../platform/platform';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import type { CourtBadge } from './court-badges';

const BADGE_STYLES = {
  live: { icon: BasketballIcon, background: 'live', foreground: 'onAccent', zIndex: 5, description: 'live' },
  run: { icon: BasketballIcon, background: 'accent', foreground: 'onAccent', zIndex: 4, description: 'run today' },
  tournament: { icon: TrophyIcon, background: 'text', foreground: 'background', zIndex: 3, description: 'tournament' },
  match: { icon: SwordIcon, background: 'text', foreground: 'background', zIndex: 3, description: 'ranked' },
} as const;

const BADGE_BASE_WIDTH = 54;
const BADGE_CHARACTER_WIDTH = 7.5;

function BadgeView({ kind, text }: CourtBadge): ReactNode {
  const { colors } = useTheme();
  const { icon, background, foreground } = BADGE_STYLES[kind];
  const width = Math.ceil(BADGE_BASE_WIDTH + text.length * BADGE_CHARACTER_WIDTH);
  const haloColor = kind === 'live' ? colors.liveHalo : undefined;
  return (
    <Column
      collapsable={false}
      style={{ width, height: TOUCH_TARGET_SIZE, padding: 6, borderRadius: RADII.pill, backgroundColor: haloColor }}
    >
      <Row
        flex={1}
        gap={4}
        justify="center"
        style={{
          borderRadius: RADII.pill,
          borderWidth: 2,
          borderColor: background === 'text' ? colors.text : colors.onColor,
          backgroundColor: colors[background],
        }}
      >
        <Icon icon={icon} color={foreground} size={15} weight="fill" />
        <Text variant="captionStrong" color={foreground} allowFontScaling={false} numberOfLines={1}>
          {text}
        </Text>
      </Row>
    </Column>
  );
}

type CourtPinProps = Pick<CourtSummary, 'id' | 'name' | 'lat' | 'lng'> & Partial<CourtBadge>;

/** Its props are primitives, so that an event re-renders only the pins that it changed. */
export const CourtPin = memo(function CourtPin({ id, name, lat, lng, kind, text = '' }: CourtPinProps): ReactNode {
  const { MapMarker } = usePlatform().map;
  const { scheme } = useTheme();
  return (
    <MapMarker
      position={{ lat, lng }}
      accessibilityLabel={kind ? `${name}, ${BADGE_STYLES[kind].description}, ${text}` : `${name}, court`}
      zIndex={kind ? BADGE_STYLES[kind].zIndex : 1}
      onPress={() => router.push(`/courts/${id}`)}
      content={
        kind
          ? { view: <BadgeView kind={kind} text={text} />, version: `${scheme} ${kind} ${text}` }
          : { image: scheme === 'dark' ? darkPinImage : lightPinImage }
      }
    />
  );
});

interface ClusterPinProps extends Coordinates {
  courtCount: number;
  hasActivity: boolean;
  expansionZoom: number;
  onExpand: (center: Coordinates, zoom: number) => void;
}

export const ClusterPin = memo(function ClusterPin({
  lat,
  lng,
  courtCount,
  hasActivity,
  expansionZoom,
  onExpand,
}: ClusterPinProps): ReactNode {
  const { MapMarker } = usePlatform().map;
  const { colors, scheme } = useTheme();
  const view = (
    <Column collapsable={false} style={{ width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 3 }}>
      <Column
        flex={1}
        align="center"
        justify="center"
        style={{
          borderRadius: RADII.pill,
          borderWidth: 2,
          borderColor: hasActivity ? colors.accent : colors.border,
          backgroundColor: colors.surface,
        }}
      >
        <Text variant="captionStrong" allowFontScaling={false}>
          {courtCount}
        </Text>
      </Column>
    </Column>
  );
  return (
    <MapMarker
      position={{ lat, lng }}
      accessibilityLabel={`${courtCount} courts${hasActivity ? ' with games' : ''}, zoom in`}
      zIndex={2}
      onPress={() => onExpand({ lat, lng }, expansionZoom)}
      content={{ view, version: `${scheme} ${courtCount} ${hasActivity}` }}
    />
  );
});
