import type { ReportTargetType } from '@streetball/core/rules/reports';
import { router } from 'expo-router';

/** With the `senderId` of a reported message, the form ends by offering to block that player. */
export function openReportForm(targetType: ReportTargetType, targetId: string, senderId?: string): void {
  router.push({ pathname: '/report', params: { targetType, targetId, ...(senderId && { senderId }) } });
}
