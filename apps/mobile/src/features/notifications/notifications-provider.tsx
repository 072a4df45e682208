import type { PropsWithChildren, ReactNode } from 'react';

export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
