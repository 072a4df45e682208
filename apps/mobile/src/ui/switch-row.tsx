import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePlatform } from '../platform/platform';
import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { RADII, useTheme } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that it is one target for a thumb and one element for a screen reader. */
export function SwitchRow({ title, subtitle, icon, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const track = (
    <View
      style={{
        width: 48,
        padding: 3,
        borderRadius: RADII.pill,
        backgroundColor: value ? colors.accent : colors.textMuted,
      }}
    >
      <Animated.View
        style={{
          width: 22,
          height: 22,
          borderRadius: RADII.pill,
          backgroundColor: colors.onColor,
          transform: [{ translateX: value ? 20 : 0 }],
          transitionProperty: 'transform',
          transitionDuration: 120,
        }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => {
        haptics.playFeedback('selection');
        onChange(!value);
      }}
    >
      <ListRow title={title} subtitle={subtitle} icon={icon} trailing={track} />
    </Touchable>
  );
}
