import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ProfileScreen(): ReactNode {
  return <Screen kind="tab" title="Profile" />;
}
