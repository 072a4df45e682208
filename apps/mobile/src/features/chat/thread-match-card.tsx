import type { MatchSummary } from '@streetball/core/contract/matches';
import { formatScore } from '@streetball/core/rules/score';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { Card } from '../../ui/card';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { IconTile, TimeTile } from '../../ui/tile';
import { getPerspective } from '../matches/match-perspective';
import { getVoidLabel } from '../matches/match-status-tag';

function describeMatch(match: MatchSummary): string {
  const { side, own, opponent } = getPerspective(match);
  if (match.score) return `Final · ${formatScore(match.score, side)}`;
  if (match.status === 'void') return getVoidLabel(match);
  if (match.status === 'disputed') return 'Disputed';
  if (match.status === 'awaiting_confirm') return 'Awaiting confirmation';
  return `${own.competitor.rating} vs ${opponent.competitor.rating}`;
}

/** Has the same height before the match has loaded, so that the messages do not move. */
export function ThreadMatchCard({ matchId }: { matchId: string }): ReactNode {
  const { data: match } = useApiQuery('getMatch', { matchId }, { topics: [`match:${matchId}`] });
  return (
    <Card
      onPress={() => router.push(`/matches/${matchId}`)}
      style={{ marginHorizontal: SCREEN_MARGIN, marginVertical: 4, padding: 10 }}
    >
      <Row gap={12}>
        {match ? (
          <TimeTile instant={match.scheduledAt} timeZone={match.court.timeZone} />
        ) : (
          <IconTile icon={SwordIcon} />
        )}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {match ? joinDetails(match.format, match.court.name) : 'View match'}
          </Text>
          {match && <Text variant="caption">{describeMatch(match)}</Text>}
        </Column>
        <Icon icon={CaretRightIcon} color="textMuted" size={16} />
      </Row>
    </Card>
  );
}
