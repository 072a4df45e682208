import type { MatchSummary } from '@streetball/core/contract/matches';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';
import type { Tone } from '../../ui/theme';
import { formatDuration } from '../../ui/time';
import { useNow } from '../../ui/use-now';

export function getVoidLabel({ voidReason }: MatchSummary): string {
  return voidReason === 'cancelled' ? 'Cancelled' : 'Void';
}

function describeStatus(match: MatchSummary, now: Date): { label: string; tone: Tone } {
  const timeUntilStartMs = Date.parse(match.scheduledAt) - now.getTime();
  switch (match.status) {
    case 'scheduled':
      if (timeUntilStartMs > 0) return { label: `Starts in ${formatDuration(timeUntilStartMs)}`, tone: 'accent' };
      return match.isLive ? { label: 'Live now', tone: 'success' } : { label: 'Awaiting score', tone: 'accent' };
    case 'awaiting_confirm':
      return { label: 'Awaiting confirmation', tone: 'accent' };
    case 'disputed':
      return { label: 'Disputed', tone: 'danger' };
    case 'confirmed':
      return { label: 'Confirmed', tone: 'success' };
    case 'void':
      return { label: getVoidLabel(match), tone: 'neutral' };
  }
}

export function MatchStatusTag({ match }: { match: MatchSummary }): ReactNode {
  return <Tag {...describeStatus(match, useNow())} />;
}
