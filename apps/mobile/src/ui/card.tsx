import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { RADII, TONES, useTheme, type Tone } from './theme';
import { Touchable } from './touchable';

type CardProps = PropsWithChildren<{
  tone?: Tone;
  gap?: number;
  /** A pressable card must not contain another control. */
  onPress?: () => void;
  style?: ViewStyle;
}>;

export function Card({ tone, gap = 8, onPress, style, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle: ViewStyle = {
    gap,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: tone ? 0 : 1,
    borderColor: colors.border,
    backgroundColor: colors[tone ? TONES[tone].background : 'surface'],
    ...style,
  };
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}
