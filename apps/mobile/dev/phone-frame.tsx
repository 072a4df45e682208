import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

// The app draws its own focus border, as it does on a phone.
const BROWSER_STYLES = 'input, textarea { outline: none } * { scrollbar-width: none }';

/** Limits the preview to the width of a large phone. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: '#70757D' }}>
      <style>{BROWSER_STYLES}</style>
      <View style={{ flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' }}>{children}</View>
    </View>
  );
}
