import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CountBadge } from './count-badge';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { FLOATING_SHADOW, RADII, TOUCH_TARGET_SIZE, useTheme, type ColorToken } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  link: { background: 'transparent', foreground: 'accentText' },
  floating: { background: 'surface', foreground: 'text' },
  overlay: { background: 'overlay', foreground: 'onColor' },
  disabled: { background: 'surfaceRaised', foreground: 'textMuted' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  isLoading?: boolean;
  /** Show the reason beside a disabled button. */
  isDisabled?: boolean;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconComponent;
  size?: 'large' | 'small';
  flex?: number;
  /** For a label that is ambiguous out of context, such as "Join" in a list. */
  accessibilityLabel?: string;
}

export function Button({ label, icon, variant = 'primary', size = 'large', flex, ...props }: ButtonProps): ReactNode {
  const { onPress, isLoading = false, isDisabled = false, accessibilityLabel = label } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[isDisabled && variant !== 'link' ? 'disabled' : variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={{
        flex,
        flexShrink: flex === undefined && isSmall ? 1 : undefined,
        minHeight: isSmall ? TOUCH_TARGET_SIZE : 52,
        paddingHorizontal: isSmall ? 14 : 16,
        paddingVertical: 8,
        borderRadius: variant === 'overlay' ? RADII.pill : RADII.control,
        backgroundColor: colors[background],
        justifyContent: 'center',
      }}
    >
      <View
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 6,
          opacity: isLoading ? 0 : 1,
        }}
      >
        {icon && <Icon icon={icon} color={color} size={isSmall ? 16 : 19} />}
        <Text variant="bodyStrong" size={isSmall ? 14 : 16} color={color} align="center">
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} style={{ position: 'absolute', inset: 0 }} />}
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconComponent;
  isFilled?: boolean;
  badgeCount?: number;
}

export function IconButton({ label, icon, variant = 'secondary', onPress, ...props }: IconButtonProps): ReactNode {
  const { isLoading = false, isDisabled = false, isFilled = false, badgeCount = 0 } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={{
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        borderRadius: RADII.pill,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
        boxShadow: variant === 'floating' ? FLOATING_SHADOW : undefined,
      }}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} weight={isFilled ? 'fill' : 'bold'} />
      )}
      <CountBadge count={badgeCount} style={{ position: 'absolute', top: -3, right: -3 }} />
    </Touchable>
  );
}
