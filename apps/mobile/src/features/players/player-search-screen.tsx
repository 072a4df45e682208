import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { PlayerSearch } from './player-search';

export function PlayerSearchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen title="Find players" isScrollable={false}>
        <Column flex={1} style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: insets.bottom }}>
          <PlayerSearch onSelect={(player) => router.push(`/players/${player.id}`)} />
        </Column>
      </Screen>
    </KeyboardAvoidingView>
  );
}
