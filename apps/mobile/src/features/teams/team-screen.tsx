import type { TeamPage } from '@streetball/core/contract/rosters';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { router, useLocalSearchParams } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { CourtBackdrop } from '../../ui/court-art';
import { formatCount } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ShareButton } from '../../ui/share-button';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { RADII, useTheme } from '../../ui/theme';
import { RatingCard } from '../ratings/rating-card';
import { TitleList } from '../tournaments/title-list';
import { InviteMembersSheet } from './invite-members-sheet';
import { LeaveTeamButton } from './leave-team-button';
import { JoinRequestsSection, RosterSections } from './roster-sections';
import { hasTeamFooter, TeamFooter } from './team-footer';
import { TeamHeading, TeamHeadingSkeleton } from './team-heading';
import { getTeamLink } from './team-link';
import { OpenMatchesSection, ResultsSection } from './team-match-sections';
import { TeamMenuButton } from './team-menu-button';
import { useTeamPage } from './team-queries';

const TITLE = 'Team';

function TeamNotice({ team }: { team: TeamPage }): ReactNode {
  if (team.isArchived) {
    return (
      <Notice
        icon={InfoIcon}
        title="This team has disbanded"
        message="Its results stay. Find a team that’s recruiting."
        onPress={() => router.push('/teams/recruiting')}
      />
    );
  }
  if (team.rosterRefusalReason === 'roster_too_small') {
    const title = `You need ${formatCount(LINEUP_SIZE - team.memberCount, 'more player')}`;
    return <Notice tone="accent" icon={UsersThreeIcon} title={title} message={ERROR_TEXTS.roster_too_small} />;
  }
  if (team.rosterRefusalReason) {
    return <Notice icon={InfoIcon} title="Casual play only" message={ERROR_TEXTS[team.rosterRefusalReason]} />;
  }
  return null;
}

function TeamDetail({ team, onRefresh }: { team: TeamPage; onRefresh: () => Promise<unknown> }): ReactNode {
  const { colors } = useTheme();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const openInviteSheet = (): void => setIsInviteSheetOpen(true);
  const actions = (
    <>
      {!team.isArchived && <ShareButton {...getTeamLink(team)} />}
      <TeamMenuButton team={team} />
    </>
  );
  return (
    <Screen
      title={TITLE}
      gap={20}
      backdrop={<CourtBackdrop color={colors.textMuted} opacity={0.14} size={240} />}
      actions={actions}
      footer={hasTeamFooter(team) && <TeamFooter team={team} onInvite={openInviteSheet} />}
      onRefresh={onRefresh}
    >
      <TeamHeading team={team} />
      <JoinRequestsSection team={team} />
      <Column gap={10}>
        <TeamNotice team={team} />
        <RatingCard overview={{ ...team, isProvisional: team.isProvisional && !team.isArchived }} />
      </Column>
      <OpenMatchesSection team={team} />
      {!team.isArchived && <RosterSections team={team} onInvite={openInviteSheet} />}
      <TitleList titles={team.titles} />
      <ResultsSection team={team} />
      {team.viewerStatus === 'active' && <LeaveTeamButton team={team} />}
      {isInviteSheetOpen && <InviteMembersSheet team={team} onClose={() => setIsInviteSheetOpen(false)} />}
    </Screen>
  );
}

function TeamSkeleton(): ReactNode {
  return (
    <Skeleton>
      <TeamHeadingSkeleton />
      <SkeletonBlock height={180} radius={RADII.card} />
      <SkeletonRows rowCount={LINEUP_SIZE} />
    </Skeleton>
  );
}

export function TeamScreen(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const query = useTeamPage(teamId);
  return (
    <QueryScreen query={query} title={TITLE} skeleton={<TeamSkeleton />}>
      {(team) => <TeamDetail team={team} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
