import type { CourtPage } from '@streetball/core/contract/court-activity';
import { router } from 'expo-router';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useSheets } from '../../ui/sheets-provider';
import { showErrorToast } from '../../ui/toast';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { CheckInButton } from '../check-ins/check-in-button';

const HOSTING_OPTIONS = [
  { label: 'Pickup run', description: 'Open to players nearby', icon: BasketballIcon, path: '/runs/new' },
  {
    label: 'Ranked offer',
    description: '1v1 or 3v3, for rating and court points',
    icon: SwordIcon,
    path: '/offers/new',
  },
  { label: 'Tournament', description: 'A knockout for 4, 8 or 16', icon: TrophyIcon, path: '/tournaments/new' },
];

export function CourtActions({ court, presence }: Pick<CourtPage, 'court' | 'presence'>): ReactNode {
  const { openUrl, map } = usePlatform();
  const { showActions } = useSheets();
  const isLargeText = useIsLargeText();
  const hostingActions = HOSTING_OPTIONS.map(({ path, ...option }) => ({
    ...option,
    onPress: () => router.push({ pathname: path, params: { courtId: court.id } }),
  }));
  const directionsProps = {
    label: 'Directions',
    icon: NavigationArrowIcon,
    onPress: () => void openUrl(map.getDirectionsUrl(court)).catch(showErrorToast),
  };
  return (
    <ButtonRow>
      <CheckInButton court={court} presence={presence} />
      <Button
        flex={1}
        label="Host"
        variant="secondary"
        icon={PlusIcon}
        onPress={() => showActions('Host here', hostingActions)}
      />
      {isLargeText ? (
        <Button {...directionsProps} variant="secondary" flex={1} />
      ) : (
        <Column justify="center">
          <IconButton {...directionsProps} isFilled />
        </Column>
      )}
    </ButtonRow>
  );
}
