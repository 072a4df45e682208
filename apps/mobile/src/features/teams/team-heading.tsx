import type { TeamPage } from '@streetball/core/contract/rosters';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { joinDetails } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { SkeletonBlock } from '../../ui/skeleton';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme';
import { formatRecord } from '../ratings/rating-texts';

const AVATAR_SIZE = 72;
const MAX_LARGE_NAME_LENGTH = 16;

export function TeamHeading({ team }: { team: TeamPage }): ReactNode {
  return (
    <Row gap={14}>
      <Avatar id={team.id} name={team.name} kind="team" size={AVATAR_SIZE} />
      <Column flex={1} gap={2}>
        <Text variant="title" size={team.name.length > MAX_LARGE_NAME_LENGTH ? 26 : 32}>
          {team.name}
        </Text>
        <Row wrap style={{ rowGap: 4 }}>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(`${formatRecord(team)} record`, team.homeCourt?.name)}
          </Text>
          {team.isRecruiting && <Tag tone="success" label="Recruiting" />}
        </Row>
      </Column>
    </Row>
  );
}

export function TeamHeadingSkeleton(): ReactNode {
  return (
    <Row gap={14}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.card} />
      <Column flex={1} gap={10}>
        <SkeletonBlock width="70%" height={28} />
        <SkeletonBlock width="50%" height={12} />
      </Column>
    </Row>
  );
}
