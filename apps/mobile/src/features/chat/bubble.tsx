import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text';
import { RADII, useTheme, type ColorToken } from '../../ui/theme';

const TAIL_RADIUS = 6;

export const BUBBLE_MAX_WIDTH = '80%';

const VARIANTS = {
  sent: { background: 'accent', foreground: 'onAccent', border: 'accent' },
  received: { background: 'surfaceRaised', foreground: 'text', border: 'surfaceRaised' },
  pending: { background: 'accentSurface', foreground: 'text', border: 'accent' },
  failed: { background: 'dangerSurface', foreground: 'text', border: 'danger' },
  placeholder: { background: 'transparent', foreground: 'textMuted', border: 'border' },
} satisfies Record<string, Record<string, ColorToken>>;

interface BubbleProps {
  text: string;
  variant: keyof typeof VARIANTS;
  isOwn: boolean;
  isFirstOfGroup: boolean;
}

export function Bubble({ text, variant, isOwn, isFirstOfGroup }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANTS[variant];
  const topRadius = isFirstOfGroup ? RADII.card : TAIL_RADIUS;
  const corners: ViewStyle = isOwn
    ? { borderTopRightRadius: topRadius, borderBottomRightRadius: TAIL_RADIUS }
    : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: TAIL_RADIUS };
  return (
    <View
      style={{
        maxWidth: '100%',
        paddingHorizontal: 13,
        paddingVertical: 8,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderStyle: variant === 'pending' ? 'dashed' : 'solid',
        borderColor: colors[border],
        backgroundColor: colors[background],
        ...corners,
      }}
    >
      <Text size={variant === 'placeholder' ? 14 : 16} color={foreground} selectable={isOwn}>
        {text}
      </Text>
    </View>
  );
}
