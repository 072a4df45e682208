export function useRankedBadgeCount(): number {
  return 0;
}
