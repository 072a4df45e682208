import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { ScrollRow } from '../../ui/scroll-row';
import { Text } from '../../ui/text';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ActivityFilters } from './activity-filters';

const FILTER_CHIPS = [
  { name: 'runs', label: 'Runs', icon: BasketballIcon },
  { name: 'matches', label: 'Matches', icon: SwordIcon },
  { name: 'tournaments', label: 'Tournaments', icon: TrophyIcon },
] as const;

interface MapToolbarProps {
  filters: ActivityFilters;
  isListShown: boolean;
  onChangeFilters: (filters: ActivityFilters) => void;
  onSearch: () => void;
  /** Absent when the device cannot show a map. */
  onToggleList?: () => void;
}

export function MapToolbar({
  filters,
  isListShown,
  onChangeFilters,
  onSearch,
  onToggleList,
}: MapToolbarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column gap={6} pointerEvents="box-none" style={{ paddingTop: insets.top + 6, paddingHorizontal: SCREEN_MARGIN }}>
      <Row
        gap={0}
        align="stretch"
        style={{ borderRadius: RADII.pill, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW }}
      >
        <Touchable
          onPress={onSearch}
          style={{ flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 16 }}
        >
          <Icon icon={MagnifyingGlassIcon} />
          <Text size={16} color="textMuted">
            Search courts
          </Text>
        </Touchable>
        {onToggleList && (
          <Touchable
            aria-label={isListShown ? 'Show map' : 'Show list'}
            onPress={onToggleList}
            style={{ width: 56, alignItems: 'center', justifyContent: 'center' }}
          >
            <Icon icon={isListShown ? MapPinIcon : ListBulletsIcon} />
          </Touchable>
        )}
      </Row>
      <ScrollRow>
        {FILTER_CHIPS.map(({ name, label, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            icon={icon}
            isSelected={filters[name]}
            isFloating={!isListShown}
            onPress={() => onChangeFilters({ ...filters, [name]: !filters[name] })}
          />
        ))}
      </ScrollRow>
      <OfflineBanner style={{ borderRadius: RADII.control }} />
    </Column>
  );
}
