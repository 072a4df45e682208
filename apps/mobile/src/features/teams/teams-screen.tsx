import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function TeamsScreen(): ReactNode {
  return <Screen kind="tab" title="Teams" />;
}
