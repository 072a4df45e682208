import type { CourtSummary } from '@streetball/core/contract/courts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../ui/query-view';
import { useProfile } from '../auth/account-provider';
import { useCourtPage } from './court-queries';

interface InitialCourtProps {
  title: string;
  children: (court: CourtSummary | null) => ReactNode;
}

/** Gives a form the court of the `courtId` parameter, which is normally cached, or else the home court. */
export function InitialCourt({ title, children }: InitialCourtProps): ReactNode {
  const { courtId = '' } = useLocalSearchParams<{ courtId?: string }>();
  const { homeCourt } = useProfile();
  const query = useCourtPage(courtId);
  if (courtId === '') return children(homeCourt);
  return (
    <QueryScreen query={query} title={title} kind="form">
      {({ court }) => children(court)}
    </QueryScreen>
  );
}
