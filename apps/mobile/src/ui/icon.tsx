import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorToken } from './theme';

export type IconComponent = PhosphorIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  weight?: IconWeight;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20, weight = 'bold' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useTheme().colors[color]} size={size} weight={weight} />
    </View>
  );
}
