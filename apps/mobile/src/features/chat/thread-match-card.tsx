import type { MatchSummary } from '@streetball/core/contract/matches';
import { formatScore } from '@streetball/core/rules/score';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { TimeTile } from '../../ui/tile';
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

export function ThreadMatchCard({ match }: { match: MatchSummary }): ReactNode {
  return (
    <Card
      onPress={() => router.push(`/matches/${match.id}`)}
      style={{ marginHorizontal: SCREEN_MARGIN, marginVertical: 4, padding: 10 }}
    >
      <Row gap={12}>
        <TimeTile instant={match.scheduledAt} timeZone={match.court.timeZone} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {joinDetails(match.format, match.court.name)}
          </Text>
          <Text variant="caption">{describeMatch(match)}</Text>
        </Column>
        <Icon icon={CaretRightIcon} color="textMuted" size={16} />
      </Row>
    </Card>
  );
}
