import type { Match } from '@streetball/core/contract/matches';
import { calculateWinPoints } from '@streetball/core/rules/court-points';
import { calculateRatingRanges } from '@streetball/core/rules/rating';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorToken } from '../../ui/theme';
import { formatRange, formatRecord } from '../ratings/rating-texts';
import { RecentForm } from '../ratings/recent-form';
import { getPerspective, type MatchSide } from './match-perspective';

function Stake({ value, label, color }: { value: string; label: string; color?: ColorToken }): ReactNode {
  return (
    <Column flex={1} align="center">
      <Text variant="number" size={26} color={color}>
        {value}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Column>
  );
}

function SideForm({ side: { competitor } }: { side: MatchSide }): ReactNode {
  return (
    <Column flex={1} align="center" gap={4}>
      <RecentForm outcomes={competitor.recentForm} />
      <Text variant="caption" align="center">
        {formatRecord(competitor)} record
      </Text>
    </Column>
  );
}

/** The form of both sides and, for a participant, what the match can change. */
export function StakesCard({ match }: { match: Match }): ReactNode {
  const { side, own, opponent } = getPerspective(match);
  const ratings = [own.competitor.rating, opponent.competitor.rating] as const;
  const { win, loss } = calculateRatingRanges(...ratings);
  const { winCount, lossCount } = match.headToHead;
  const headToHead = side === 'a' ? match.headToHead : { winCount: lossCount, lossCount: winCount };

  return (
    <Card gap={12}>
      <Row align="flex-end" gap={0}>
        <SideForm side={own} />
        <Stake value={formatRecord(headToHead)} label="head to head" />
        <SideForm side={opponent} />
      </Row>
      {match.viewerSide && (
        <>
          <Divider />
          <Row align="flex-start" gap={0}>
            <Stake value={`+${formatRange(win)}`} label="if you win" color="success" />
            <Stake value={`−${formatRange(loss)}`} label="if you lose" color="danger" />
            <Stake value={`+${calculateWinPoints(...ratings)}`} label="court points" />
          </Row>
        </>
      )}
    </Card>
  );
}
