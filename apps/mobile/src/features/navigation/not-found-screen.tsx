import type { ReactNode } from 'react';
import { UnavailableState } from '../../ui/query-view';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <UnavailableState title="Out of bounds" />
    </Screen>
  );
}
