import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { RADII, useTheme } from './theme';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }: { count: number; style?: ViewStyle }): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      style={[
        {
          minWidth: 19,
          paddingHorizontal: 5,
          paddingVertical: 2,
          borderRadius: RADII.pill,
          backgroundColor: colors.accent,
        },
        style,
      ]}
    >
      <Text
        variant="captionStrong"
        size={11}
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
