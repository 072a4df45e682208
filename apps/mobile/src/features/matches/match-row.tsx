import type { MatchSummary } from '@streetball/core/contract/matches';
import { formatScore, getWinningSide, type Score } from '@streetball/core/rules/score';
import { router } from 'expo-router';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { memo, type ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { ColorToken } from '../../ui/theme';
import { IconTile, TimeTile } from '../../ui/tile';
import { formatDay } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { formatDelta } from '../ratings/rating-texts';
import { OutcomeBadge } from '../ratings/recent-form';
import { formatMatchup, getPerspective } from './match-perspective';
import { getVoidLabel } from './match-status-tag';

interface MatchRowProps {
  match: MatchSummary;
  isCourtShown?: boolean;
  /** The player or team from whose side a result is told. Defaults to the viewer. */
  subjectId?: string;
}

function ResultRow({ match, score, isCourtShown, subjectId }: MatchRowProps & { score: Score }): ReactNode {
  const now = useNow();
  const { side, own, opponent } = getPerspective(match, subjectId);
  const isWin = getWinningSide(score) === side;
  return (
    <ListRow
      leading={<OutcomeBadge outcome={isWin ? 'win' : 'loss'} size={32} />}
      title={`${formatScore(score, side)} vs ${opponent.competitor.name}`}
      subtitle={joinDetails(
        match.format === '3v3' && '3v3',
        isCourtShown && match.court.name,
        formatDay(match.scheduledAt, match.court.timeZone, now),
      )}
      trailing={
        <Text variant="number" color={isWin ? 'success' : 'danger'}>
          {formatDelta(own.ratingChange?.delta ?? 0)}
        </Text>
      }
      onPress={() => router.push(`/matches/${match.id}`)}
    />
  );
}

function getStatusNote(match: MatchSummary): { text: string; color: ColorToken } | null {
  if (match.isLive) return { text: 'Live now', color: 'success' };
  if (match.status === 'disputed') return { text: 'Disputed', color: 'danger' };
  if (match.requiredAction) return { text: 'Your move', color: 'accentText' };
  if (match.status === 'awaiting_confirm') return { text: 'Awaiting confirmation', color: 'textMuted' };
  if (match.status === 'void') return { text: getVoidLabel(match), color: 'textMuted' };
  return null;
}

/** A match in any status. A confirmed one shows its score and rating change. */
export const MatchRow = memo(function MatchRow({ match, isCourtShown = true, subjectId }: MatchRowProps): ReactNode {
  if (match.score)
    return <ResultRow match={match} score={match.score} isCourtShown={isCourtShown} subjectId={subjectId} />;
  const { own, opponent } = getPerspective(match);
  const note = getStatusNote(match);
  return (
    <ListRow
      leading={
        match.isLive ? (
          <IconTile icon={SwordIcon} tone="success" />
        ) : (
          <TimeTile instant={match.scheduledAt} timeZone={match.court.timeZone} />
        )
      }
      title={formatMatchup(match)}
      subtitle={
        <>
          {note && (
            <Text variant="captionStrong" color={note.color}>
              {note.text} ·{' '}
            </Text>
          )}
          {joinDetails(
            match.format,
            isCourtShown ? match.court.name : `${own.competitor.rating} vs ${opponent.competitor.rating}`,
          )}
        </>
      }
      onPress={() => router.push(`/matches/${match.id}`)}
    />
  );
});
