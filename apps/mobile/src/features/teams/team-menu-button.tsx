import type { TeamPage } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';

export function TeamMenuButton({ team }: { team: TeamPage }): ReactNode {
  const { showActions } = useSheets();
  if (team.isCaptain) {
    return (
      <IconButton label="Edit team" icon={PencilSimpleIcon} onPress={() => router.push(`/teams/${team.id}/edit`)} />
    );
  }
  const openReport = (): void => router.push(`/report?targetType=team&targetId=${team.id}`);
  return (
    <IconButton
      label="More"
      icon={DotsThreeIcon}
      onPress={() => showActions(team.name, [{ label: 'Report team', icon: FlagIcon, onPress: openReport }])}
    />
  );
}
