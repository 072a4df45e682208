import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_MARGIN } from './theme';

export const SCROLL_ROW_GAP = 8;

/** A horizontally scrolling row that extends into the screen margins. */
export function ScrollRow({ initialOffset = 0, children }: PropsWithChildren<{ initialOffset?: number }>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToInitialOffset(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ x: Math.max(0, initialOffset), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={scrollToInitialOffset}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_MARGIN, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: SCROLL_ROW_GAP, paddingHorizontal: SCREEN_MARGIN }}
    >
      {children}
    </ScrollView>
  );
}
