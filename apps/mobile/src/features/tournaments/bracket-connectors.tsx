import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../ui/theme';

const LINE_WIDTH = 1.5;
/** 50% opacity, as the suffix of a hex colour. */
const LINE_ALPHA = '80';

export const CONNECTOR_WIDTH = 12;

function useLineColor(isOwnPath: boolean): string {
  const { colors } = useTheme();
  return isOwnPath ? colors.accent : colors.textMuted + LINE_ALPHA;
}

/** Runs from the middle of a game to the edge that it shares with the other game of its pair. */
export function ElbowConnector({ gameIndex, isOwnPath }: { gameIndex: number; isOwnPath: boolean }): ReactNode {
  const halfStyle =
    gameIndex % 2 === 0
      ? { bottom: 0, borderTopWidth: LINE_WIDTH, borderTopRightRadius: 6 }
      : { top: 0, borderBottomWidth: LINE_WIDTH, borderBottomRightRadius: 6 };
  const borderColor = useLineColor(isOwnPath);
  return (
    <View style={{ width: CONNECTOR_WIDTH, alignSelf: 'stretch' }}>
      <View
        style={[
          { position: 'absolute', left: 0, right: 0, height: '50%', borderRightWidth: LINE_WIDTH, borderColor },
          halfStyle,
        ]}
      />
    </View>
  );
}

export function StraightConnector({ isOwnPath }: { isOwnPath: boolean }): ReactNode {
  return <View style={{ width: CONNECTOR_WIDTH, height: LINE_WIDTH, backgroundColor: useLineColor(isOwnPath) }} />;
}
