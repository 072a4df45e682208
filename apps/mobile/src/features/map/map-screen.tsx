import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MapScreen(): ReactNode {
  return <Screen kind="tab" title="Map" />;
}
