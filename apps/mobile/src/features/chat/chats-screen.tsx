import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ChatsScreen(): ReactNode {
  return <Screen kind="tab" title="Chats" />;
}
