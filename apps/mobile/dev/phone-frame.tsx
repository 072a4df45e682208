import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

// As on a phone: no focus outline, no scroll bars, and a multiline input that grows with its text.
const BROWSER_STYLES =
  'input, textarea { outline: none } textarea { field-sizing: content } * { scrollbar-width: none }';

/** Limits the preview to the width of a large phone. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: '#70757D' }}>
      <style>{BROWSER_STYLES}</style>
      <View style={{ flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' }}>{children}</View>
    </View>
  );
}
