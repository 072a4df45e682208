export function useNotificationsBadgeCount(): number {
  return 0;
}
