import type { PlayerSummary } from '@streetball/core/contract/users';
import { LINEUP_SIZE, MAX_ROSTER_SIZE } from '@streetball/core/rules/teams';
import { router } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { showInvalidFormToast, useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Avatar } from '../../ui/avatar';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { ListCard, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useProfile } from '../auth/account-provider';
import { usePushPrompt } from '../notifications/use-push-prompt';
import { PlayerPickerSheet } from '../players/player-picker-sheet';
import { InviteRow, ROSTER_AVATAR_SIZE } from './invite-row';
import { TEAM_FIELDS_BY_ERROR_CODE, TeamFields } from './team-fields';

interface InviteesFieldProps {
  invitees: PlayerSummary[];
  error?: string;
  onChange: (invitees: PlayerSummary[]) => void;
}

function InviteesField({ invitees, error, onChange }: InviteesFieldProps): ReactNode {
  const profile = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const roster = [profile, ...invitees];
  const remainingCapacity = MAX_ROSTER_SIZE - roster.length;

  function addInvitee(player: PlayerSummary): void {
    setIsPickerOpen(false);
    onChange([...invitees, player]);
  }

  return (
    <Field label="Roster" error={error} hint={`3v3 opens up once ${LINEUP_SIZE} of you are in.`}>
      <ListCard>
        {roster.map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar id={id} name={displayName} size={ROSTER_AVATAR_SIZE} />}
            title={displayName}
            subtitle={id === profile.id ? 'You · Captain' : 'Gets an invite'}
            action={
              id !== profile.id && (
                <IconButton
                  label={`Remove ${displayName}`}
                  icon={XIcon}
                  onPress={() => onChange(invitees.filter((invitee) => invitee.id !== id))}
                />
              )
            }
          />
        ))}
        {remainingCapacity > 0 && (
          <InviteRow remainingCapacity={remainingCapacity} onPress={() => setIsPickerOpen(true)} />
        )}
      </ListCard>
      {isPickerOpen && (
        <PlayerPickerSheet
          title="Invite a player"
          excludedIds={roster.map(({ id }) => id)}
          onSelect={addInvitee}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

export function CreateTeamScreen(): ReactNode {
  const { createId, haptics } = usePlatform();
  const { homeCourt } = useProfile();
  const promptForPush = usePushPrompt();
  const [invitees, setInvitees] = useState<PlayerSummary[]>([]);
  const [refusedPlayerId, setRefusedPlayerId] = useState<unknown>(null);
  const form = useRouteForm('createTeam', {
    id: createId(),
    name: '',
    homeCourtId: homeCourt?.id ?? null,
    isRecruiting: false,
    inviteeIds: [],
  });
  const { submitForm, isSubmitting } = useFormSubmission('createTeam', form, {
    onSuccess(team) {
      haptics.playFeedback('success');
      router.replace(`/teams/${team.id}`);
      promptForPush();
    },
    fieldsByErrorCode: TEAM_FIELDS_BY_ERROR_CODE,
    onRefusal: {
      player_unavailable(error) {
        setRefusedPlayerId(error.details?.playerId);
        showInvalidFormToast();
      },
    },
  });

  function changeInvitees(players: PlayerSummary[]): void {
    setInvitees(players);
    form.setValue(
      'inviteeIds',
      players.map(({ id }) => id),
      CHANGE_OPTIONS,
    );
  }

  const refusedInvitee = invitees.find((invitee) => invitee.id === refusedPlayerId);

  return (
    <Screen
      kind="form"
      title="New team"
      gap={20}
      footer={<Button label="Create team" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <TeamFields initialCourt={homeCourt} />
      </FormProvider>
      <InviteesField
        invitees={invitees}
        error={refusedInvitee && `${refusedInvitee.displayName} can’t be invited. Remove them to continue.`}
        onChange={changeInvitees}
      />
    </Screen>
  );
}
