export function useTeamsBadgeCount(): number {
  return 0;
}
