import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

// As on a phone: no focus outline or scroll bars, a multiline input that grows with its text, and text that can be
// narrower than its longest word.
const BROWSER_STYLES = `
  * { scrollbar-width: none }
  input, textarea { outline: none }
  textarea { field-sizing: content }
  [dir="auto"] { min-width: 0 }
`;

/** Limits the preview to the width of a large phone. Its test id tells which theme the app has rendered. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View testID={`phone-${useColorScheme()}`} style={{ flex: 1, alignItems: 'center', backgroundColor: '#70757D' }}>
      <style>{BROWSER_STYLES}</style>
      <View style={{ flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' }}>{children}</View>
    </View>
  );
}
