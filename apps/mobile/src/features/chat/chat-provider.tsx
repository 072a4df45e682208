import type { PropsWithChildren, ReactNode } from 'react';

export function ChatProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
