import type { RegistrationOption, Tournament } from '@streetball/core/contract/tournaments';
import type { RegistrationRefusalReason } from '@streetball/core/rules/tournaments';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { usePushPrompt } from '../notifications/use-push-prompt';
import { useCacheTournament } from './tournament-queries';
import { AGE_REFUSAL_TEXT } from './tournament-text';

function getRefusalText(reason: RegistrationRefusalReason): string {
  return reason === 'ranked_age_required' ? AGE_REFUSAL_TEXT : ERROR_TEXTS[reason];
}

interface TeamPickerSheetProps {
  options: RegistrationOption[];
  onSelect: (teamId: string) => void;
  onClose: () => void;
}

function TeamPickerSheet({ options, onSelect, onClose }: TeamPickerSheetProps): ReactNode {
  return (
    <Sheet title="Enter a team" onClose={onClose}>
      <List>
        {options.map(({ entrantId, name, refusalReason }) => (
          <ListRow
            key={entrantId}
            leading={<Avatar id={entrantId} name={name} kind="team" />}
            title={name}
            titleColor={refusalReason ? 'textMuted' : 'text'}
            subtitle={refusalReason && getRefusalText(refusalReason)}
            onPress={refusalReason ? undefined : () => onSelect(entrantId)}
          />
        ))}
      </List>
    </Sheet>
  );
}

function FooterCaption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" align="center">
      {text}
    </Text>
  );
}

function WithdrawalControls({ tournament, entrantId }: { tournament: Tournament; entrantId: string }): ReactNode {
  const { showConfirmation } = useSheets();
  const withdrawEntrant = useApiMutation('withdrawEntrant', { onSuccess: useCacheTournament() });
  if (!tournament.canWithdraw) {
    return <FooterCaption text="You’re in. We’ll tell you when your first game is ready." />;
  }
  const confirmWithdrawal = (): void =>
    showConfirmation({
      title: 'Give up your spot?',
      message: 'You can enter again until the start, if there’s still room.',
      confirmLabel: 'Give up spot',
      isDestructive: true,
      onConfirm: () => withdrawEntrant.mutate({ tournamentId: tournament.id, entrantId }),
    });
  return (
    <Button label="Withdraw" variant="secondary" isLoading={withdrawEntrant.isPending} onPress={confirmWithdrawal} />
  );
}

/** The viewer's own entry: enter, withdraw, or the reason why neither is possible. */
export function RegistrationControls({ tournament }: { tournament: Tournament }): ReactNode {
  const { haptics } = usePlatform();
  const cacheTournament = useCacheTournament();
  const showPushPrompt = usePushPrompt();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const registerEntrant = useApiMutation('registerEntrant', {
    onSuccess(updatedTournament) {
      cacheTournament(updatedTournament);
      haptics.playFeedback('success');
      showPushPrompt();
    },
  });
  const { ownEntrantId, registrationOptions, registrationRefusalReason, isOrganiser, format } = tournament;
  const variant = isOrganiser ? 'secondary' : 'primary';

  if (ownEntrantId) return <WithdrawalControls tournament={tournament} entrantId={ownEntrantId} />;
  if (!registrationRefusalReason && registrationOptions.length === 0) {
    return (
      <>
        <FooterCaption text="Teams are entered by their captain." />
        <Button label="Go to Teams" onPress={() => router.navigate('/teams')} />
      </>
    );
  }

  function registerOption(entrantId: string): void {
    setIsPickerOpen(false);
    registerEntrant.mutate({ tournamentId: tournament.id, entrantId });
  }
  const onlyOption = registrationOptions.length === 1 ? registrationOptions[0] : undefined;
  const refusalReason = registrationRefusalReason ?? onlyOption?.refusalReason;
  return (
    <>
      {refusalReason && <FooterCaption text={getRefusalText(refusalReason)} />}
      <Button
        label={format === '1v1' ? 'Enter tournament' : `Enter ${onlyOption?.name ?? 'a team'}`}
        variant={variant}
        isDisabled={Boolean(refusalReason)}
        isLoading={registerEntrant.isPending}
        onPress={() => (onlyOption ? registerOption(onlyOption.entrantId) : setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <TeamPickerSheet
          options={registrationOptions}
          onSelect={registerOption}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
