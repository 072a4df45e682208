import type { InboxNotification } from '@streetball/core/contract/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/platform';
import { AvatarLink } from '../../ui/avatar';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import { formatDayAndTime } from '../../ui/time';
import { Touchable } from '../../ui/touchable';
import { CATEGORY_LABELS } from './categories';
import { getTargetPath } from './target-path';

interface NotificationRowProps {
  notification: InboxNotification;
  isNew: boolean;
  now: Date;
}

function CategoryTile({ notification, isNew }: Omit<NotificationRowProps, 'now'>): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isNew ? colors.accentSurface : colors.surfaceRaised;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: RADII.control, backgroundColor }}
    >
      <Icon
        icon={CATEGORY_LABELS[notification.category].icon}
        color={isNew ? 'accentText' : 'textMuted'}
        size={22}
        weight="fill"
      />
    </Column>
  );
}

export function NotificationRow({ notification, isNew, now }: NotificationRowProps): ReactNode {
  const { colors } = useTheme();
  const { timeZone } = usePlatform();
  const { title, body, actor, eventCount, createdAt, target } = notification;
  const path = getTargetPath(target);

  const content = (
    <Row gap={12}>
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Text size={14} color={isNew ? 'text' : 'textMuted'}>
          {body}
        </Text>
        <Text variant="caption" size={12}>
          {joinDetails(formatDayAndTime(createdAt, timeZone, now), eventCount > 1 && `${eventCount} updates`)}
        </Text>
      </Column>
      {isNew && (
        <View
          role="img"
          aria-label="New"
          style={{ width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.accent }}
        />
      )}
    </Row>
  );
  return (
    <Row gap={12} align="flex-start" style={{ paddingVertical: 12 }}>
      {actor ? (
        <AvatarLink id={actor.id} name={actor.displayName} />
      ) : (
        <CategoryTile notification={notification} isNew={isNew} />
      )}
      <Column flex={1}>{path ? <Touchable onPress={() => router.push(path)}>{content}</Touchable> : content}</Column>
    </Row>
  );
}
