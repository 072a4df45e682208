import type { NotificationCategory } from '@streetball/core/rules/notifications';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { IconComponent } from '../../ui/icon';

export const CATEGORY_LABELS: Record<NotificationCategory, { name: string; icon: IconComponent }> = {
  nearbyRuns: { name: 'Runs near me', icon: MapPinIcon },
  homeCourt: { name: 'Busy home court', icon: HouseIcon },
  myRuns: { name: 'My runs', icon: BasketballIcon },
  messages: { name: 'Messages', icon: ChatCircleIcon },
  ranked: { name: 'Ranked', icon: SwordIcon },
  teams: { name: 'Teams', icon: UsersThreeIcon },
  tournaments: { name: 'Tournaments', icon: TrophyIcon },
  account: { name: 'Account and safety', icon: InfoIcon },
};
