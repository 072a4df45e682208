import type { ActivePlayerPage } from '@streetball/core/contract/players';
import { router } from 'expo-router';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { MatchRow } from '../matches/match-row';

function NoMatches({ isSelf }: { isSelf: boolean }): ReactNode {
  const { isUnderSixteen } = useProfile();
  if (!isSelf) return <Text color="textMuted">No ranked matches to show.</Text>;
  if (isUnderSixteen)
    return <Notice icon={SwordIcon} title="Ranked is 16+" message="Until then, runs and teams are all yours." />;
  return (
    <Notice
      icon={SwordIcon}
      tone="accent"
      title="Play your first ranked match"
      message="Find an offer nearby and get on the board."
      onPress={() => router.navigate('/ranked')}
    />
  );
}

export function RecentMatchesSection({ player }: { player: ActivePlayerPage }): ReactNode {
  const { id, recentMatches, hasMoreMatches, disputeVoidCount, isSelf } = player;
  const openHistory = (): void => router.push({ pathname: '/matches/history', params: { kind: 'player', id } });
  return (
    <Section
      title="Recent matches"
      gap={recentMatches.length > 0 ? 0 : 8}
      action={hasMoreMatches && <Button label="See all" variant="link" size="small" onPress={openHistory} />}
    >
      {recentMatches.length === 0 && <NoMatches isSelf={isSelf} />}
      <List>
        {recentMatches.map((match) => (
          <MatchRow key={match.id} match={match} subjectId={id} />
        ))}
      </List>
      {disputeVoidCount > 0 && (
        <Text variant="caption">{formatCount(disputeVoidCount, 'match', 'matches')} voided by dispute</Text>
      )}
    </Section>
  );
}
