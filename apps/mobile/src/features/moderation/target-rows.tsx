import type { ModeratedCourt, ModeratedUser } from '@streetball/core/contract/moderation-views';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Avatar } from '../../ui/avatar';
import { joinDetails } from '../../ui/format';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { RADII, useTheme } from '../../ui/theme';
import { formatCalendarDate } from '../../ui/time';
import { getWallClock } from '../../ui/wall-clock';
import { useFormatDistance } from '../location/use-format-distance';

const STATUS_TAGS = {
  active: undefined,
  listed: undefined,
  suspended: <Tag label="Suspended" tone="danger" />,
  deleted: <Tag label="Deleted" />,
  hidden: <Tag label="Hidden" tone="danger" />,
  merged: <Tag label="Merged" />,
};

/** Has the size of an avatar, so that the titles of mixed rows align. */
export function TargetIcon({ icon }: { icon: IconComponent }): ReactNode {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: 44, height: 44, borderRadius: RADII.control, backgroundColor }}
    >
      <Icon icon={icon} size={22} weight="fill" />
    </Column>
  );
}

export function ModeratedUserRow({ user, onPress }: { user: ModeratedUser; onPress: () => void }): ReactNode {
  const { date } = getWallClock(user.createdAt, usePlatform().timeZone);
  return (
    <ListRow
      title={user.displayName}
      subtitle={joinDetails(user.isModerator && 'Moderator', `Joined ${formatCalendarDate(date, 'MMM d, yyyy')}`)}
      leading={<Avatar id={user.id} name={user.displayName} />}
      trailing={STATUS_TAGS[user.status]}
      onPress={onPress}
    />
  );
}

interface ModeratedCourtRowProps {
  court: Pick<ModeratedCourt, 'name' | 'lat' | 'lng' | 'status'>;
  onPress?: () => void;
}

/** The coordinates tell apart courts of the same name, wherever the moderator is. */
export function ModeratedCourtRow({ court, onPress }: ModeratedCourtRowProps): ReactNode {
  const formatDistance = useFormatDistance();
  return (
    <ListRow
      title={court.name}
      subtitle={joinDetails(`${court.lat.toFixed(4)}, ${court.lng.toFixed(4)}`, formatDistance(court))}
      leading={<TargetIcon icon={MapPinIcon} />}
      trailing={STATUS_TAGS[court.status]}
      onPress={onPress}
    />
  );
}
