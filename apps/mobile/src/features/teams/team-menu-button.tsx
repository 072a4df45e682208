import type { TeamPage } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { useProfile } from '../auth/account-provider';
import { openCase } from '../moderation/open-case';
import { openReportForm } from '../reports/open-report-form';

export function TeamMenuButton({ team }: { team: TeamPage }): ReactNode {
  const { showActions } = useSheets();
  const { isModerator } = useProfile();
  if (team.isCaptain) {
    return (
      <IconButton label="Edit team" icon={PencilSimpleIcon} onPress={() => router.push(`/teams/${team.id}/edit`)} />
    );
  }
  const showMenu = (): void =>
    showActions(team.name, [
      isModerator && { label: 'Moderate', icon: GavelIcon, onPress: () => openCase('team', team.id) },
      {
        label: 'Report team',
        icon: FlagIcon,
        onPress: () => openReportForm('team', team.id),
      },
    ]);
  return <IconButton label="More" icon={DotsThreeIcon} onPress={showMenu} />;
}
