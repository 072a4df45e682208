import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../../ui/count-badge';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { renderWithErrorBoundary } from '../../ui/screen-error-boundary';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useChatsBadgeCount } from '../chat/use-chats-badge-count';
import { useNotificationsBadgeCount } from '../notifications/use-notifications-badge-count';
import { useRankedBadgeCount } from '../ranked/use-ranked-badge-count';
import { useTeamsBadgeCount } from '../teams/use-teams-badge-count';

const TABS = [
  { name: 'index', label: 'Map', icon: MapPinIcon },
  { name: 'ranked', label: 'Ranked', icon: SwordIcon },
  { name: 'teams', label: 'Teams', icon: UsersThreeIcon },
  { name: 'chats', label: 'Chats', icon: ChatCircleIcon },
  { name: 'profile', label: 'Profile', icon: UserCircleIcon },
] as const;

type BadgeCounts = Record<(typeof TABS)[number]['name'], number>;

function TabBar({
  state,
  navigation,
  insets,
  badgeCounts,
}: BottomTabBarProps & { badgeCounts: BadgeCounts }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      gap={0}
      style={{
        paddingBottom: insets.bottom,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
      }}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accentText' : 'textMuted';
        const badgeCount = badgeCounts[name];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={{ flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 }}
          >
            <View style={{ width: 64, alignItems: 'center' }}>
              <Icon icon={icon} color={color} size={25} weight={isSelected ? 'fill' : 'regular'} />
              <CountBadge count={badgeCount} style={{ position: 'absolute', top: -4, left: 36 }} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              size={11}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function TabsLayout(): ReactNode {
  const badgeCounts = {
    index: 0,
    ranked: useRankedBadgeCount(),
    teams: useTeamsBadgeCount(),
    chats: useChatsBadgeCount(),
    profile: useNotificationsBadgeCount(),
  };
  return (
    <Tabs
      screenLayout={renderWithErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} badgeCounts={badgeCounts} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
