import { INITIAL_RATING } from '@streetball/core/rules/rating';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const MARKER_RADIUS = 4.5;
/** Keeps the lowest point clear of the bottom edge, so that the area under it is visible. */
const BOTTOM_PADDING = 8;

function calculatePoints(ratings: number[], width: number, height: number): { x: number; y: number }[] {
  const min = Math.min(...ratings);
  const range = Math.max(...ratings) - min;
  return ratings.map((rating, index) => ({
    x: 1 + (index / (ratings.length - 1)) * (width - MARKER_RADIUS - 1),
    y: MARKER_RADIUS + (range === 0 ? 0.5 : 1 - (rating - min) / range) * (height - MARKER_RADIUS - BOTTOM_PADDING),
  }));
}

/** Fills the width of its parent. `ratings` is oldest first; without a change the chart is a dashed level line. */
export function RatingChart({ ratings, height = 96 }: { ratings: number[]; height?: number }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const hasHistory = ratings.length > 1;
  const points = calculatePoints(hasHistory ? ratings : [INITIAL_RATING, INITIAL_RATING], width, height);
  const lastPoint = points.at(-1);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={hasHistory ? `Rating chart, from ${ratings[0]} to ${ratings.at(-1)}` : 'No rating changes yet'}
      style={{ height, alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {hasHistory && <Path d={`${line}V${height}H1Z`} fill={colors.accent} fillOpacity={0.14} />}
          <Path
            d={line}
            fill="none"
            stroke={hasHistory ? colors.accent : colors.border}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
            strokeDasharray={hasHistory ? undefined : '4 7'}
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}
