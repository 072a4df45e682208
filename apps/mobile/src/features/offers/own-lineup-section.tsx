import type { LineupState } from '@streetball/core/contract/offer-schemas';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { useState, type ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { LineupSheet } from '../matches/lineup-sheet';
import { LineupRow } from './lineup-row';

interface OwnLineupProps {
  lineup: LineupState;
  /** With `requestId`, the lineup is that of a request. */
  target: { offerId: string; requestId?: string };
}

export function OwnLineupSection({ lineup, target }: OwnLineupProps): ReactNode {
  const { showConfirmation } = useSheets();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  const setLineup = useApiMutation('setOfferLineup', { onSuccess: closeSheet });
  const leaveLineup = useApiMutation('withdrawFromOfferLineup');
  const isIncomplete = lineup.players.length < LINEUP_SIZE;
  const confirmWithdrawal = (): void =>
    showConfirmation({
      title: 'Drop out of the lineup?',
      message: 'You stay on the team. The match can’t be set until your captain names someone else.',
      confirmLabel: 'Drop out',
      isDestructive: true,
      onConfirm: () => leaveLineup.mutate(target),
    });

  return (
    <Section title="Your lineup">
      <Card gap={12}>
        <LineupRow lineup={lineup} />
        {isIncomplete && (
          <Text variant="captionStrong" color="accentText">
            {ERROR_TEXTS.lineup_incomplete}
          </Text>
        )}
        {lineup.canEdit && (
          <Button
            label="Edit lineup"
            variant={isIncomplete ? 'primary' : 'secondary'}
            size="small"
            onPress={() => setIsEditing(true)}
          />
        )}
        {!lineup.canEdit && lineup.canLeave && (
          <Button
            label="I can’t make it"
            variant="secondary"
            size="small"
            isLoading={leaveLineup.isPending}
            onPress={confirmWithdrawal}
          />
        )}
      </Card>
      {isEditing && (
        <LineupSheet
          roster={lineup.roster}
          initialPlayers={lineup.players}
          isSaving={setLineup.isPending}
          onSave={(playerIds) => setLineup.mutate({ ...target, playerIds })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
