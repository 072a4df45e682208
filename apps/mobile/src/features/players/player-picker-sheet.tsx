import type { PropsWithChildren, ReactNode } from 'react';
import { Sheet } from '../../ui/sheet';
import { PlayerSearch, type PlayerSearchProps } from './player-search';

type PlayerPickerSheetProps = PropsWithChildren<PlayerSearchProps & { title: string; onClose: () => void }>;

/** Selecting a player does not close the sheet. Children appear below the results. */
export function PlayerPickerSheet({ title, onClose, children, ...searchProps }: PlayerPickerSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isTall isScrollable={false}>
      <PlayerSearch {...searchProps} />
      {children}
    </Sheet>
  );
}
