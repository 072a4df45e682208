import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { SCREEN_MARGIN, useTheme } from '../../ui/theme';

/** The first rows of a list are visible without scrolling, so pinning one of them would show it twice. */
export const ALWAYS_VISIBLE_ROW_COUNT = 2;

/** Keeps the viewer's own standing visible below a leaderboard. */
export function PinnedRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Column
      gap={6}
      style={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 10,
        paddingBottom: useSafeAreaInsets().bottom + 8,
        borderTopWidth: 1,
        borderColor: useTheme().colors.border,
      }}
    >
      {children}
    </Column>
  );
}
