import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

interface CourtBackdropProps {
  color: string;
  opacity?: number;
  size?: number;
}

/** Tilted court lines in the top right corner of the parent. */
export function CourtBackdrop({ color, opacity = 0.35, size = 330 }: CourtBackdropProps): ReactNode {
  return (
    <View aria-hidden style={{ position: 'absolute', top: 0, right: 0, pointerEvents: 'none' }}>
      <Svg width={size} height={size * 0.8} viewBox="0 0 330 264">
        <G transform="translate(232 46) rotate(18)" fill="none" stroke={color} strokeWidth={2} opacity={opacity}>
          <Path d="M-168-120V30a168 168 0 0 0 336 0V-120" />
          <Rect x={-52} y={-120} width={104} height={224} fill={color} fillOpacity={0.14} />
          <Circle cy={104} r={52} />
          <Circle cy={4} r={10} />
          <Path d="M-24-10h48M-34 4a34 34 0 0 0 68 0" />
        </G>
      </Svg>
    </View>
  );
}

/** The half court of an empty state. */
export function CourtIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={190} height={160} viewBox="0 0 200 168">
        <G fill="none" stroke={colors.border} strokeWidth={2.5}>
          <Rect x={2} y={2} width={196} height={164} rx={14} fill={colors.surface} />
          <Path d="M24 2v36a76 76 0 0 0 152 0V2M74 2v72h52V2" />
          <Circle cx={100} cy={74} r={26} />
        </G>
        <G fill="none" stroke={colors.textMuted} strokeWidth={2} strokeDasharray="5 4">
          <Circle cx={40} cy={92} r={15} />
          <Circle cx={160} cy={92} r={15} />
        </G>
        <Circle cx={100} cy={133} r={16} fill={colors.accent} />
      </Svg>
    </View>
  );
}
