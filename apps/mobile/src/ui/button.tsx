import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CountBadge } from './count-badge';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { FLOATING_SHADOW, RADII, TOUCH_TARGET_SIZE, useTheme, type ColorToken } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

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
  /** The share of a ButtonRow's width. */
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
  // A small link has no background, so its text aligns with the content around it.
  const smallPadding = variant === 'link' ? 0 : 14;
  // Large text sizes a button by its label, so that a ButtonRow wraps before a label does.
  const flexBasis = useIsLargeText() ? 'auto' : 0;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={{
        ...(flex === undefined ? { flexShrink: isSmall ? 1 : 0 } : { flexGrow: flex, flexShrink: 1, flexBasis }),
        minHeight: isSmall ? TOUCH_TARGET_SIZE : 52,
        minWidth: TOUCH_TARGET_SIZE,
        paddingHorizontal: isSmall ? smallPadding : 16,
        paddingVertical: 8,
        borderRadius: variant === 'overlay' ? RADII.pill : RADII.control,
        backgroundColor: colors[background],
        justifyContent: 'center',
      }}
    >
      <Row justify="center" gap={6} style={{ opacity: isLoading ? 0 : 1 }}>
        {icon && <Icon icon={icon} color={color} size={isSmall ? 16 : 19} />}
        <Text variant="bodyStrong" size={isSmall ? 14 : 16} color={color} align="center">
          {label}
        </Text>
      </Row>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} style={{ position: 'absolute', inset: 0 }} />}
    </Touchable>
  );
}

/** Buttons side by side, each with `flex`. With large text, a button that does not fit moves to the next line. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap={useIsLargeText()} align="stretch">
      {children}
    </Row>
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
