import BottomSheet, {
  BottomSheetFlatList,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../ui/layout';
import { FLOATING_SHADOW, SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { renderNearbyItem, type NearbyItem } from './nearby-items';

const HANDLE_ONLY_HEIGHT = 76;
const SEARCH_BAR_CLEARANCE = 66;
const RESTING_INDEX = 1;
// Leaves the map provider's logo and legal link visible.
const ACTIONS_CLEARANCE = 32;

// The library's own background and handle announce themselves as sliders that cannot be adjusted.

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View pointerEvents="none" style={[style, { borderRadius: 24, backgroundColor, boxShadow: FLOATING_SHADOW }]} />
  );
}

function SheetHandle(): ReactNode {
  const backgroundColor = useTheme().colors.border;
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Expand or lower the list"
      onPress={() => (animatedIndex.get() > RESTING_INDEX ? snapToIndex(RESTING_INDEX) : expand())}
      style={{ alignItems: 'center', paddingTop: 8, paddingBottom: 6 }}
    >
      <View style={{ width: 36, height: 4, borderRadius: 2, backgroundColor }} />
    </Pressable>
  );
}

interface NearbySheetProps {
  restingHeight: number;
  /** Floats above the sheet, and follows it down. */
  actions: ReactElement;
  header: ReactElement;
  items: NearbyItem[];
}

function SheetWithActions({ restingHeight, actions, header, items }: NearbySheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  useHardwareBack(() => sheetRef.current?.snapToIndex(RESTING_INDEX), isExpanded);
  const animatedIndex = useSharedValue(RESTING_INDEX);
  const actionsStyle = useAnimatedStyle(() => {
    const translateY = interpolate(
      animatedIndex.get(),
      [0, RESTING_INDEX],
      [restingHeight - HANDLE_ONLY_HEIGHT, 0],
      'clamp',
    );
    return { transform: [{ translateY }] };
  });
  return (
    <>
      <Animated.View
        pointerEvents="box-none"
        style={[{ position: 'absolute', bottom: restingHeight + ACTIONS_CLEARANCE, width: '100%' }, actionsStyle]}
      >
        {actions}
      </Animated.View>
      <BottomSheet
        animatedIndex={animatedIndex}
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
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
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
    </>
  );
}

/** In a container of height 0, as on a hidden screen, the library's snap points coincide and it loses its index. */
export function NearbySheet(props: NearbySheetProps): ReactNode {
  const [hasHeight, setHasHeight] = useState(true);
  return (
    <View
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
    >
      {hasHeight && <SheetWithActions {...props} />}
    </View>
  );
}
