import type { OfferOptions } from '@streetball/core/contract/offer-schemas';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { createSlot } from '@streetball/core/rules/offers';
import type { Format } from '@streetball/core/rules/rating';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { router } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactNode } from 'react';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { CourtField } from '../courts/court-field';
import { FormatField } from '../matches/format-field';
import { usePushPrompt } from '../notifications/use-push-prompt';
import { CompetitorRow } from '../ratings/competitor-row';
import { formatRecord } from '../ratings/rating-texts';
import { useCacheOffer } from './offer-queries';
import { SlotsField } from './slots-field';
import { SubmitFooter } from './submit-footer';
import { TeamLineupFields } from './team-lineup-fields';
import { useSideSelection } from './use-side-selection';

interface CreateOfferFormProps {
  title: string;
  options: OfferOptions;
  initialFormat: Format;
  initialTeamId?: string;
}

export function CreateOfferForm({ title, options, initialFormat, initialTeamId }: CreateOfferFormProps): ReactNode {
  const { opponent } = options;
  const platform = usePlatform();
  const cacheOffer = useCacheOffer();
  const promptForPush = usePushPrompt();
  const [court, setCourt] = useState(options.court);
  const form = useRouteForm('createOffer', {
    id: platform.createId(),
    format: initialFormat,
    lineup: null,
    courtId: options.court?.id ?? '',
    slots: [createSlot(roundToNearestMinutes(platform.getNow().getTime() + HOUR_MS, { nearestTo: 30 }).getTime())],
    opponentId: opponent?.id ?? null,
  });
  const { format, slots } = form.watch();
  const { errors } = form.formState;
  const selection = useSideSelection(format === '3v3' ? options.teamOptions : [], initialTeamId);
  const isTeamMissing = format === '3v3' && options.teamOptions.length === 0;

  const { submitForm, isSubmitting } = useFormSubmission('createOffer', form, {
    onSuccess(offer) {
      cacheOffer(offer);
      platform.haptics.playFeedback('success');
      router.replace(`/offers/${offer.id}`);
      promptForPush();
    },
    fieldsByErrorCode: { slot_passed: 'slots', slot_too_late: 'slots' },
    extraInput: { lineup: selection.lineup },
  });

  const footer = (
    <SubmitFooter
      label={opponent ? 'Send challenge' : 'Post offer'}
      refusalText={isTeamMissing ? 'Only a team’s captain can post 3v3' : selection.refusalText}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );
  return (
    <Screen kind="form" title={title} gap={20} footer={footer}>
      {opponent ? (
        <Field label={`${format} against`} hint="Only they see it. They accept by picking a time.">
          <Card>
            <CompetitorRow competitor={opponent} subtitle={`${formatRecord(opponent)} record`} />
          </Card>
        </Field>
      ) : (
        <FormatField value={format} onChange={(value) => form.setValue('format', value)} />
      )}
      {isTeamMissing && (
        <Notice
          tone="accent"
          icon={UsersThreeIcon}
          title="Start a team to play 3v3"
          message="You’ll be its captain. It needs 3 players."
          onPress={() => router.push('/teams/new')}
        />
      )}
      <TeamLineupFields selection={selection} />
      <CourtField
        value={court}
        error={errors.courtId?.message}
        onChange={(selectedCourt) => {
          setCourt(selectedCourt);
          form.setValue('courtId', selectedCourt.id, CHANGE_OPTIONS);
        }}
      />
      <SlotsField
        slots={slots}
        timeZone={court?.timeZone ?? platform.timeZone}
        error={errors.slots?.message}
        onChange={(editedSlots) => form.setValue('slots', editedSlots, CHANGE_OPTIONS)}
      />
    </Screen>
  );
}
