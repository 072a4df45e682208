import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../ui/layout';
import { FLOATING_SHADOW, SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { renderNearbyItem, type NearbyItem } from './nearby-items';

const HANDLE_ONLY_HEIGHT = 76;
const SEARCH_BAR_CLEARANCE = 66;

interface NearbySheetProps {
  restingHeight: number;
  header: ReactElement;
  items: NearbyItem[];
}

export function NearbySheet({ restingHeight, header, items }: NearbySheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      index={1}
      snapPoints={[HANDLE_ONLY_HEIGHT, restingHeight, '100%']}
      topInset={insets.top + SEARCH_BAR_CLEARANCE}
      enableDynamicSizing={false}
      animateOnMount={false}
      // By default the sheet is one accessibility element, which hides its rows from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      backgroundStyle={{ borderRadius: 24, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW }}
      handleStyle={{ paddingTop: 8, paddingBottom: 6 }}
      handleIndicatorStyle={{ width: 36, backgroundColor: colors.border }}
    >
      <BottomSheetFlatList
        data={items}
        keyExtractor={(item: NearbyItem) => item.id}
        renderItem={renderNearbyItem}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      />
    </BottomSheet>
  );
}
