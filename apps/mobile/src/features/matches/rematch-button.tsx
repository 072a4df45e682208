import type { Match } from '@streetball/core/contract/matches';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useRematch } from '../offers/use-rematch';

export function RematchButton({ match, label, flex }: { match: Match; label: string; flex?: number }): ReactNode {
  const { createRematch, isPending } = useRematch(match);
  return <Button label={label} flex={flex} isLoading={isPending} onPress={createRematch} />;
}
