import type { CourtSummary } from '@streetball/core/contract/courts';

export interface StatusTag {
  label: string;
  tone: 'accent' | 'success' | 'danger' | 'neutral';
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function listCourtFacts({ isIndoor, hoopCount }: CourtSummary): string[] {
  const facts: string[] = [];
  if (isIndoor !== null) facts.push(isIndoor ? 'Indoor' : 'Outdoor');
  if (hoopCount !== null) facts.push(formatCount(hoopCount, 'hoop'));
  return facts;
}

export function buildDirectionsUrl({ lat, lng }: CourtSummary): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
