import type { ReactNode } from 'react';
import { usePlatform } from '../platform/platform';
import { Text } from './text';
import { RADII, useTheme } from './theme';
import { Touchable } from './touchable';

interface OptionTileProps {
  text: string;
  /** Small text above `text`. */
  caption?: string;
  accessibilityLabel: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  /** Without a width, tiles share their row equally. */
  width?: number;
  onPress: () => void;
}

export function OptionTile({
  text,
  caption,
  accessibilityLabel,
  isSelected,
  role = 'radio',
  width,
  onPress,
}: OptionTileProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
      style={{
        ...(width === undefined ? { flex: 1 } : { minWidth: width }),
        minHeight: 48,
        paddingVertical: 8,
        paddingHorizontal: 6,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
        backgroundColor: isSelected ? colors.text : colors.surfaceRaised,
      }}
    >
      {caption ? (
        <Text variant="label" size={11} color={isSelected ? 'background' : 'textMuted'}>
          {caption}
        </Text>
      ) : null}
      <Text variant="number" color={isSelected ? 'background' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}
