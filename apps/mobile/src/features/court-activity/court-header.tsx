import type { Court } from '@streetball/core/contract/courts';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApiMutation } from '../../api/use-api-mutation';
import { useSetApiQueryData } from '../../api/use-api-query';
import { Button, IconButton } from '../../ui/button';
import { CourtBackdrop } from '../../ui/court-art';
import { joinDetails } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/screen-header';
import { ShareButton } from '../../ui/share-button';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { getCourtColor, SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useProfile } from '../auth/account-provider';
import { useCourtDetailsText } from '../courts/use-court-details-text';

const LONG_NAME_LENGTH = 32;

function HomeCourtButton({ court, isHomeCourt }: { court: Court; isHomeCourt: boolean }): ReactNode {
  const { showConfirmation } = useSheets();
  const isLargeText = useIsLargeText();
  const setQueryData = useSetApiQueryData();
  const updateProfile = useApiMutation('updateProfile', {
    onSuccess(profile) {
      setQueryData('getProfile', {}, profile);
      showToast(profile.homeCourt ? 'This is now your home court' : 'Home court removed');
    },
  });
  const buttonProps = { variant: 'overlay', icon: HouseIcon, isLoading: updateProfile.isPending } as const;

  function confirmRemoval(): void {
    showConfirmation({
      title: 'Remove your home court?',
      message: `You’ll stop hearing about runs near ${court.name} unless you are close by.`,
      confirmLabel: 'Remove home court',
      isDestructive: true,
      onConfirm: () => updateProfile.mutate({ homeCourtId: null }),
    });
  }

  if (isHomeCourt) return <IconButton {...buttonProps} label="Your home court" isFilled onPress={confirmRemoval} />;
  const setProps = {
    ...buttonProps,
    label: 'Set as home court',
    onPress: () => updateProfile.mutate({ homeCourtId: court.id }),
  };
  return isLargeText ? <IconButton {...setProps} /> : <Button {...setProps} size="small" />;
}

export function CourtHeader({ court }: { court: Court }): ReactNode {
  const { colors } = useTheme();
  const isHomeCourt = useProfile().homeCourt?.id === court.id;
  const insets = useSafeAreaInsets();
  const detailsText = useCourtDetailsText(court);
  return (
    <Column
      gap={32}
      style={{
        padding: SCREEN_MARGIN,
        paddingTop: insets.top + 8,
        paddingBottom: 24,
        backgroundColor: getCourtColor(court.id),
        overflow: 'hidden',
      }}
    >
      <CourtBackdrop color={colors.onColor} opacity={0.22} size={270} />
      <Row justify="space-between">
        <IconButton label="Back" variant="overlay" icon={CaretLeftIcon} onPress={navigateBack} />
        <Row justify="flex-end" flex={1}>
          <HomeCourtButton court={court} isHomeCourt={isHomeCourt} />
          <ShareButton variant="overlay" path={`/courts/${court.id}`} message={`${court.name} on Streetball`} />
        </Row>
      </Row>
      <Column>
        <Text
          variant="title"
          color="onColor"
          size={court.name.length > LONG_NAME_LENGTH ? 26 : undefined}
          numberOfLines={4}
        >
          {court.name}
        </Text>
        <Text variant="caption" size={14} color="onColor">
          {joinDetails(detailsText, isHomeCourt && 'Your\u00a0home\u00a0court')}
        </Text>
      </Column>
    </Column>
  );
}
