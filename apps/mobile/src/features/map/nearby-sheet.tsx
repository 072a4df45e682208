import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../ui/layout';
import { FLOATING_SHADOW, SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { renderNearbyItem, type NearbyItem } from './nearby-items';

const HANDLE_ONLY_HEIGHT = 76;
const SEARCH_BAR_CLEARANCE = 66;
const RESTING_INDEX = 1;

interface NearbySheetProps {
  restingHeight: number;
  header: ReactElement;
  items: NearbyItem[];
}

export function NearbySheet({ restingHeight, header, items }: NearbySheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  useHardwareBack(() => sheetRef.current?.snapToIndex(RESTING_INDEX), isExpanded);
  return (
    <BottomSheet
      ref={sheetRef}
      index={RESTING_INDEX}
      onChange={(index) => setIsExpanded(index > RESTING_INDEX)}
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
