import type { ModeratedCourt, ModeratedMatch, ModerationCase } from '@streetball/core/contract/moderation-views';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { router } from 'expo-router';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { use, type ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { joinDetails } from '../../ui/format';
import { ListCard, ListRow } from '../../ui/list-row';
import { ReportIdContext } from './action-sheet';
import { describeScore } from './match-actions';
import { openCase } from './open-case';
import { useDayAndTimeText } from './record-rows';
import { ModeratedCourtRow, ModeratedUserRow, TargetIcon } from './target-rows';

const MATCH_STATUS_TEXTS: Record<ModeratedMatch['status'], string> = {
  scheduled: 'Scheduled',
  awaiting_confirm: 'Waiting for a confirmation',
  confirmed: 'Confirmed',
  disputed: 'Disputed',
  void: 'Void',
};

/** Leads to the case of a player who is behind the target. */
function PartyRow({ player, subtitle }: { player: PlayerSummary; subtitle: string }): ReactNode {
  const reportId = use(ReportIdContext);
  return (
    <ListRow
      title={player.displayName}
      subtitle={subtitle}
      leading={<Avatar id={player.id} name={player.displayName} />}
      onPress={() => openCase('user', player.id, reportId)}
    />
  );
}

function describeClaim(match: ModeratedMatch, side: 'a' | 'b'): string | null {
  const { claim } = match.sides[side];
  if (claim === null) return null;
  return claim === 'not_played' ? 'Says they didn’t play' : `Says ${describeScore(match, claim)}`;
}

function MatchCard({ match }: { match: ModeratedMatch }): ReactNode {
  const timeText = useDayAndTimeText(match.scheduledAt);
  const statusText = MATCH_STATUS_TEXTS[match.status];
  return (
    <ListCard>
      <ListRow
        title={match.status === 'confirmed' && match.score ? describeScore(match, match.score) : statusText}
        subtitle={joinDetails(match.format, match.courtName, timeText)}
        leading={<TargetIcon icon={SwordIcon} />}
        onPress={() => router.push(`/matches/${match.id}`)}
      />
      {(['a', 'b'] as const).flatMap((side) =>
        match.sides[side].players.map((player) => (
          <PartyRow
            key={player.id}
            player={player}
            subtitle={joinDetails(
              `Side ${side.toUpperCase()}`,
              match.format === '3v3' && match.sides[side].name,
              describeClaim(match, side),
            )}
          />
        )),
      )}
    </ListCard>
  );
}

function CourtCard({ court }: { court: ModeratedCourt }): ReactNode {
  return (
    <ListCard>
      <ModeratedCourtRow
        court={court}
        onPress={court.status === 'hidden' ? undefined : () => router.push(`/courts/${court.id}`)}
      />
      {court.contributor && <PartyRow player={court.contributor} subtitle="Added this court" />}
    </ListCard>
  );
}

/** The present state of a target, with links to its page and to the players behind it. */
export function TargetCard({ target }: Pick<ModerationCase, 'target'>): ReactNode {
  if (target.type === 'match') return <MatchCard match={target} />;
  if (target.type === 'court') return <CourtCard court={target} />;
  if (target.type === 'team') {
    return (
      <ListCard>
        <ListRow
          title={target.name}
          subtitle="Team"
          leading={<Avatar id={target.id} name={target.name} kind="team" />}
          onPress={() => router.push(`/teams/${target.id}`)}
        />
        <PartyRow player={target.captain} subtitle="Captain" />
      </ListCard>
    );
  }
  const user = target.type === 'message' ? target.sender : target;
  return (
    <ListCard>
      <ModeratedUserRow user={user} onPress={() => router.push(`/players/${user.id}`)} />
    </ListCard>
  );
}
