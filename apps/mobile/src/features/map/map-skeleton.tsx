import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { RADII, SCREEN_MARGIN, useTheme } from '../../ui/theme';

const CHIP_WIDTHS = [80, 100, 100];

/** The search bar, the filters and the resting sheet, while the position is read. */
export function MapSkeleton(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} justify="space-between" style={{ backgroundColor: colors.background }}>
      <Column gap={10} style={{ padding: SCREEN_MARGIN, paddingTop: insets.top + 6 }}>
        <SkeletonBlock height={52} radius={RADII.pill} />
        <Row>
          {CHIP_WIDTHS.map((width, index) => (
            <SkeletonBlock key={index} width={width} height={36} radius={RADII.pill} />
          ))}
        </Row>
      </Column>
      <Column
        style={{
          padding: SCREEN_MARGIN,
          paddingTop: 28,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
          backgroundColor: colors.surface,
        }}
      >
        <Skeleton>
          <SkeletonBlock width="45%" height={26} />
          <SkeletonRows rowCount={2} leading="tile" />
        </Skeleton>
      </Column>
    </Column>
  );
}
