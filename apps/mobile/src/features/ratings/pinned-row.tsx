import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { SCREEN_MARGIN, useTheme } from '../../ui/theme';

/** Keeps the viewer's own standing in sight below a leaderboard. */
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
