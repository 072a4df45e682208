import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

interface LayoutProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Column({ gap = 0, flex, align, justify, wrap, style, ...props }: LayoutProps): ReactNode {
  const layout: ViewStyle = {
    gap,
    flex,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 8, align = 'center', style, ...props }: LayoutProps): ReactNode {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().colors.border }} />;
}
