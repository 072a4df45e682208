import type { MatchSummary } from '@streetball/core/contract/matches';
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

/** The viewer's side comes first. */
function describeMatch({ status, sides, score, viewerSide }: MatchSummary): string {
  const [own, opposing] = viewerSide === 'b' ? (['b', 'a'] as const) : (['a', 'b'] as const);
  if (score) return `Final · ${score[own]}–${score[opposing]}`;
  if (status === 'void') return 'Void';
  if (status === 'disputed') return 'Score disputed';
  if (status === 'awaiting_confirm') return 'Score to confirm';
  return `${sides[own].competitor.rating} vs ${sides[opposing].competitor.rating}`;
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
