import type { ApiError } from '@streetball/core/contract/api-error';
import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { Notice } from '../../ui/notice';

/** `error` is a court_already_listed refusal, whose details identify the existing court. */
export function AlreadyListedNotice({ error }: { error: ApiError }): ReactNode {
  return (
    <Notice
      tone="accent"
      icon={MapPinIcon}
      title={getErrorText(error)}
      message={`${error.details?.courtName} is at this spot. A different court needs a different name.`}
      onPress={() => router.push(`/courts/${error.details?.courtId}`)}
    />
  );
}
