import type { TeamListItem } from '@streetball/core/contract/rosters';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { AvatarStack } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { formatCount, joinDetails } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useFormatDistance } from '../location/use-format-distance';
import { CompetitorRow } from '../ratings/competitor-row';
import { formatRecord } from '../ratings/rating-texts';

function TeamStatusTag({ team }: { team: TeamListItem }): ReactNode {
  if (team.joinRequestCount > 0) return <Tag tone="accent" label={`${team.joinRequestCount} to review`} />;
  if (team.viewerStatus === 'requested') return <Tag label="Asked to join" />;
  if (team.memberCount < LINEUP_SIZE) return <Tag label={`Needs ${LINEUP_SIZE - team.memberCount} more`} />;
  return team.isCaptain ? <Tag label="Captain" /> : null;
}

/** Children are controls. They appear at the bottom, outside the press area that opens the team. */
export function TeamCard({ team, children }: PropsWithChildren<{ team: TeamListItem }>): ReactNode {
  const formatDistance = useFormatDistance();
  const isLargeText = useIsLargeText();
  const { homeCourt } = team;
  const courtText = homeCourt && joinDetails(formatDistance(homeCourt), homeCourt.name);
  return (
    <Card gap={12}>
      <Touchable style={{ gap: 10 }} onPress={() => router.push(`/teams/${team.id}`)}>
        <CompetitorRow
          competitor={team}
          subtitle={joinDetails(formatRecord(team), formatCount(team.memberCount, 'player'))}
        />
        <Row justify="space-between">
          <AvatarStack players={team.members} />
          {!isLargeText && (
            <Text variant="caption" numberOfLines={1} style={{ flex: 1 }}>
              {courtText}
            </Text>
          )}
          <TeamStatusTag team={team} />
        </Row>
        {isLargeText && homeCourt && <Text variant="caption">{courtText}</Text>}
      </Touchable>
      {children}
    </Card>
  );
}
