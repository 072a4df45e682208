import type { Match } from '@streetball/core/contract/matches';
import { getProposalRefusalReason, MAX_PROPOSAL_LEAD_DAY_COUNT } from '@streetball/core/rules/matches';
import { useState, type ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { DayPicker, TimeButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

export function ProposalSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const [startsAt, setStartsAt] = useState(match.proposal?.startsAt ?? match.scheduledAt);
  const cacheMatch = useCacheMatch();
  const propose = useApiMutation('proposeMatchTime', {
    onSuccess(changedMatch) {
      cacheMatch(changedMatch);
      onClose();
    },
  });
  const refusalReason = getProposalRefusalReason(new Date(startsAt), new Date(match.scheduledAt), useNow());
  const instantProps = { value: startsAt, timeZone: match.court.timeZone, onChange: setStartsAt };

  return (
    <Sheet title="Propose a new time" onClose={onClose}>
      <Field label="Day">
        <DayPicker {...instantProps} dayCount={MAX_PROPOSAL_LEAD_DAY_COUNT} />
      </Field>
      <Field label="Start" error={refusalReason === 'proposal_out_of_range' ? ERROR_TEXTS[refusalReason] : undefined}>
        <TimeButton {...instantProps} label="Start" />
      </Field>
      <Text variant="caption" align="center">
        {refusalReason === 'proposal_unchanged'
          ? 'Pick a different day or time'
          : `The agreed time stands until ${getPerspective(match).opponent.competitor.name} accepts`}
      </Text>
      <Button
        label="Send proposal"
        isDisabled={refusalReason !== null}
        isLoading={propose.isPending}
        onPress={() => propose.mutate({ matchId: match.id, startsAt })}
      />
    </Sheet>
  );
}
