import type { ApiError } from '@streetball/core/contract/api-error';
import type { OfferOptions } from '@streetball/core/contract/offer-schemas';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { createSlot } from '@streetball/core/rules/offers';
import type { Format } from '@streetball/core/rules/rating';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { router } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useDiscardGuard } from '../../ui/use-discard-guard';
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
  const { errors, isDirty } = form.formState;
  const markSaved = useDiscardGuard(isDirty);
  const selection = useSideSelection(format === '3v3' ? options.teamOptions : [], initialTeamId);
  const isTeamMissing = format === '3v3' && options.teamOptions.length === 0;

  const showSlotsError = (error: ApiError): void => form.setError('slots', { message: getErrorText(error) });
  const createOffer = useApiMutation('createOffer', {
    onSuccess(offer) {
      cacheOffer(offer);
      markSaved();
      platform.haptics.playFeedback('success');
      router.replace(`/offers/${offer.id}`);
      promptForPush();
    },
    onRefusal: { slot_passed: showSlotsError, slot_too_late: showSlotsError },
  });
  const submitForm = form.handleSubmit((input) => createOffer.mutate({ ...input, lineup: selection.lineup }));

  const footer = (
    <SubmitFooter
      label={opponent ? 'Send challenge' : 'Post offer'}
      refusalText={isTeamMissing ? 'Only a team’s captain can post 3v3' : selection.refusalText}
      isLoading={createOffer.isPending}
      onPress={() => void submitForm()}
    />
  );
  return (
    <Screen kind="form" title={title} gap={20} footer={footer}>
      {opponent ? (
        <Field label={`${format} against`} hint="Only they see it. They accept by picking a time.">
          <Card>
            <CompetitorRow competitor={opponent} subtitle={formatRecord(opponent)} />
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
