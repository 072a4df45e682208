import { ApiError } from '@streetball/core/contract/api-error';
import { router } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { NetworkError } from '../api/client';
import { getErrorText } from '../api/error-texts/error-texts';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen, type ScreenProps } from './screen';
import { DetailSkeleton, FormSkeleton, ListSkeleton } from './skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

const UNAVAILABLE_CODES = ['not_found', 'forbidden', 'invalid_input'];

function isUnavailable(error: Error | null): error is ApiError {
  return error instanceof ApiError && UNAVAILABLE_CODES.includes(error.code);
}

/** Cached data outlasts a network failure, but not the server's answer that it is gone. */
export function getUsableData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isUnavailable(error) ? undefined : data;
}

export function UnavailableState({ title = 'Not here anymore' }: { title?: string }): ReactNode {
  return (
    <EmptyState title={title} message="It may have been removed, or the link isn’t meant for this account.">
      <Button label="Back to the map" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** The state of a query without usable data: loading, failed or unavailable. */
export function QueryFallback({ query, skeleton }: { query: QueryState<unknown>; skeleton?: ReactNode }): ReactNode {
  const { error, refetch } = query;
  if (error === null) return skeleton ?? <ListSkeleton />;
  if (isUnavailable(error)) {
    return <UnavailableState title={error.code === 'forbidden' ? getErrorText(error) : undefined} />;
  }
  const isNetworkError = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isNetworkError ? WifiSlashIcon : WarningCircleIcon}
      title="Couldn’t load this"
      message={isNetworkError ? 'Check your connection and try again.' : getErrorText(error)}
    >
      <Button label="Retry" variant="secondary" onPress={() => void refetch()} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders one part of a screen from a query. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getUsableData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}

/** Like QueryView, where `children` renders a whole Screen. The fallback states get a Screen with `title`. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: QueryViewProps<Data> & Pick<ScreenProps, 'title' | 'kind'>): ReactNode {
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  const defaultSkeleton = screenProps.kind === 'form' ? <FormSkeleton /> : <DetailSkeleton />;
  return (
    <Screen {...screenProps}>
      <QueryFallback query={query} skeleton={skeleton ?? defaultSkeleton} />
    </Screen>
  );
}
