import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True at the system text sizes where content that normally shares a row needs a row of its own. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
