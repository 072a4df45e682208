import type { AuditEntry, ReportSummary } from '@streetball/core/contract/moderation-views';
import type { ModerationActionType } from '@streetball/core/rules/moderation';
import type { ReportTargetType } from '@streetball/core/rules/reports';
import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { joinDetails } from '../../ui/format';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { IconTile } from '../../ui/tile';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { REASON_TEXTS } from '../reports/report-texts';

const TARGET_ICONS: Record<ReportTargetType, IconComponent> = {
  user: UserCircleIcon,
  message: ChatCircleIcon,
  court: MapPinIcon,
  team: UsersThreeIcon,
  match: SwordIcon,
};

/** Each text is followed by the name of the target. */
const ACTION_TEXTS: Record<ModerationActionType, string> = {
  dismiss_report: 'Dismissed a report about',
  remove_message: 'Removed a message from',
  suspend_user: 'Suspended',
  reinstate_user: 'Reinstated',
  correct_birth_date: 'Corrected the date of birth of',
  reset_display_name: 'Reset the name of',
  edit_court: 'Edited',
  hide_court: 'Hid',
  restore_court: 'Restored',
  merge_court: 'Merged',
  rename_team: 'Renamed a team, now',
  decide_dispute: 'Decided',
  reverse_match: 'Reversed',
  grant_moderator: 'Gave the moderator role to',
  revoke_moderator: 'Took the moderator role from',
};

/** In the device's time zone. */
export function useDayAndTimeText(instant: string): string {
  return formatDayAndTime(instant, usePlatform().timeZone, useNow());
}

export function ReportStatusTag({ report }: { report: ReportSummary }): ReactNode {
  if (report.status === 'dismissed') return <Tag label="Dismissed" />;
  if (report.status === 'actioned') return <Tag label="Action taken" tone="success" />;
  return report.reason === 'minor_safety' ? <Tag label="Urgent" tone="danger" /> : <Tag label="Open" tone="accent" />;
}

export function ReportRow({ report }: { report: ReportSummary }): ReactNode {
  const { id, targetType, targetName, reason, status, createdAt } = report;
  const openTone = reason === 'minor_safety' ? 'danger' : 'accent';
  const outcomeText = status === 'dismissed' ? 'Dismissed' : 'Action taken';
  const timeText = useDayAndTimeText(createdAt);
  return (
    <ListRow
      title={REASON_TEXTS[reason].title}
      subtitle={`${targetType === 'message' ? `Message from ${targetName}` : targetName}\n${joinDetails(status !== 'open' && outcomeText, timeText)}`}
      leading={<IconTile icon={TARGET_ICONS[targetType]} tone={status === 'open' ? openTone : 'neutral'} />}
      onPress={() => router.push(`/moderation/reports/${id}`)}
    />
  );
}

export function AuditEntryRow({ entry, onPress }: { entry: AuditEntry; onPress?: () => void }): ReactNode {
  const byline = joinDetails(entry.moderatorName ?? 'Operator', useDayAndTimeText(entry.createdAt));
  return (
    <ListRow
      title={`${ACTION_TEXTS[entry.type]} ${entry.targetName}`}
      subtitle={[byline, entry.summary, entry.note && `“${entry.note}”`].filter(Boolean).join('\n')}
      icon={TARGET_ICONS[entry.targetType]}
      onPress={onPress}
    />
  );
}
