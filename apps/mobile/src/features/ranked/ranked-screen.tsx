import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function RankedScreen(): ReactNode {
  return <Screen kind="tab" title="Ranked" />;
}
