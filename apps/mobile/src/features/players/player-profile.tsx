import type { ActivePlayerPage, PlayerPage } from '@streetball/core/contract/players';
import { DELETED_PLAYER_NAME } from '@streetball/core/rules/display-name';
import { getSkillLabel } from '@streetball/core/rules/skill';
import { router } from 'expo-router';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { PropsWithChildren, ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { joinDetails } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { List, ListCard, ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme';
import { IconTile } from '../../ui/tile';
import { useProfile } from '../auth/account-provider';
import { RatingCard } from '../ratings/rating-card';
import { StatisticsCard } from '../ratings/statistics-card';
import { TitleList } from '../tournaments/title-list';
import { MyScheduleSection } from './my-schedule-section';
import { RecentMatchesSection } from './recent-matches-section';

const AVATAR_SIZE = 80;
const MAX_LARGE_NAME_LENGTH = 12;

function PlayerHeader({ player }: { player: ActivePlayerPage }): ReactNode {
  const { id, displayName, skillLevel, homeCourt } = player;
  return (
    <Row gap={16}>
      <Avatar id={id} name={displayName} size={AVATAR_SIZE} />
      <Column flex={1}>
        <Text
          variant="heading"
          size={displayName.length > MAX_LARGE_NAME_LENGTH ? 26 : 36}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {displayName}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(getSkillLabel(skillLevel), homeCourt && `Home: ${homeCourt.name}`)}
        </Text>
      </Column>
    </Row>
  );
}

function CrownsSection({ crowns }: Pick<ActivePlayerPage, 'crowns'>): ReactNode {
  if (crowns.length === 0) return null;
  return (
    <Section title="Crowns" gap={0}>
      <List>
        {crowns.map((court) => (
          <ListRow
            key={court.id}
            title={court.name}
            subtitle="Number one on this court"
            leading={<IconTile icon={CrownIcon} tone="gold" />}
            onPress={() => router.push(`/courts/${court.id}`)}
          />
        ))}
      </List>
    </Section>
  );
}

function InactivePlayer({ page }: { page: Exclude<PlayerPage, ActivePlayerPage> }): ReactNode {
  const texts =
    page.status === 'deleted'
      ? { title: DELETED_PLAYER_NAME, message: 'This account was deleted. Its matches still count for the opponents.' }
      : { title: page.displayName, message: 'This account is suspended, so its profile is hidden.' };
  return (
    <EmptyState icon={UserIcon} {...texts}>
      <Button label="Go back" variant="secondary" onPress={navigateBack} />
    </EmptyState>
  );
}

/** The content of a profile, for a Screen. Children appear below the name. */
export function PlayerProfile({ page, children }: PropsWithChildren<{ page: PlayerPage }>): ReactNode {
  const { isUnderSixteen } = useProfile();
  if (page.status !== 'active') return <InactivePlayer page={page} />;
  const { rating, runCount, crowns, titles, schedule } = page;
  return (
    <Column gap={20}>
      <Column gap={14}>
        <PlayerHeader player={page} />
        {children}
        <StatisticsCard
          overview={rating}
          statistics={[
            { value: runCount, label: runCount === 1 ? 'run' : 'runs' },
            { value: crowns.length, label: crowns.length === 1 ? 'crown' : 'crowns' },
          ]}
        />
        {!(page.isSelf && isUnderSixteen) && <RatingCard overview={rating} />}
      </Column>
      {schedule && <MyScheduleSection schedule={schedule} />}
      {page.isSelf && !isUnderSixteen && (
        <ListCard>
          <ListRow
            icon={TrophyIcon}
            title="My tournaments"
            subtitle="Host one, or look back at a bracket"
            onPress={() => router.push('/tournaments')}
          />
        </ListCard>
      )}
      <RecentMatchesSection player={page} />
      <CrownsSection crowns={crowns} />
      <TitleList titles={titles} />
    </Column>
  );
}

export function PlayerProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap={16}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
        <Column flex={1} gap={10}>
          <SkeletonBlock width="55%" height={28} />
          <SkeletonBlock width="80%" height={12} />
        </Column>
      </Row>
      <SkeletonBlock height={80} radius={RADII.card} />
      <SkeletonBlock height={180} radius={RADII.card} />
    </Skeleton>
  );
}
