import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColorToken } from './theme';

type TextVariant = keyof typeof TEXT_STYLES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the font size of the variant, and scales the line height with it. */
  size?: number;
  align?: 'center' | 'right';
}

const MUTED_VARIANTS: TextVariant[] = ['caption', 'label'];
const UPPER_CASE_VARIANTS: TextVariant[] = ['title', 'label'];

// Display type is already large, so it scales less than body text, as the system's own titles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.3, number: 1.3, heading: 1.5 };

/** "1v1" and "3v3" keep their lower-case v. */
function convertToUpperCase(child: ReactNode): ReactNode {
  return typeof child === 'string' ? child.toUpperCase().replace(/\b(\d)V(\d)\b/g, '$1v$2') : child;
}

export function Text({ variant = 'body', color, size, align, style, children, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  const colorToken = color ?? (MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text');
  const sizeStyle = size !== undefined && {
    fontSize: size,
    lineHeight: Math.round((size * variantStyle.lineHeight) / variantStyle.fontSize),
  };
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[colorToken], textAlign: align, flexShrink: 1 }, sizeStyle, style]}
      {...props}
    >
      {UPPER_CASE_VARIANTS.includes(variant) ? Children.map(children, convertToUpperCase) : children}
    </NativeText>
  );
}
