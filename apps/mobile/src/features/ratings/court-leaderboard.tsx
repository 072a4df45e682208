import type { CourtLeaderboard as CourtLeaderboardData, CourtStanding } from '@streetball/core/contract/ratings';
import { COUNTED_RESULT_COUNT, COURT_WINDOW_DAY_COUNT } from '@streetball/core/rules/court-points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { formatCount, joinDetails } from '../../ui/format';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { CourtStandingRow } from './standing-row';

// No-break spaces keep the phrase on one line.
const WINDOW_TEXT = `Last ${COUNTED_RESULT_COUNT} games, ${COURT_WINDOW_DAY_COUNT} days`.replace(/ /g, '\u00a0');

/** The crown card above the list already shows the holder. */
export function omitCrownHolder({ standings, crownHolder }: CourtLeaderboardData): CourtStanding[] {
  return standings.filter((standing) => standing.rank !== crownHolder?.rank);
}

export function CrownGapText({ crownGap }: { crownGap: number | null }): ReactNode {
  const { isUnderSixteen } = useProfile();
  return (
    <Text variant="caption" align="center">
      {joinDetails(
        crownGap !== null && !isUnderSixteen && `${formatCount(crownGap, 'point')} to take the crown`,
        WINDOW_TEXT,
      )}
    </Text>
  );
}

/** The top of a court's standings and the viewer's own row. Place a CrownCard above it. */
export function CourtLeaderboard({
  courtId,
  leaderboard,
}: {
  courtId: string;
  leaderboard: CourtLeaderboardData;
}): ReactNode {
  const { standings, viewerStanding, crownGap, nextCursor } = leaderboard;
  const isViewerOutside = viewerStanding !== null && viewerStanding.rank > standings.length;
  const rows = [...omitCrownHolder(leaderboard), ...(isViewerOutside ? [viewerStanding] : [])];
  return (
    <Column gap={10}>
      {standings.length === 0 ? (
        <Text color="textMuted" align="center">
          No ranked games here yet. A win earns 3 points, or 4 against a higher rating.
        </Text>
      ) : (
        <List>
          {rows.map((standing) => (
            <CourtStandingRow key={standing.player.id} standing={standing} />
          ))}
        </List>
      )}
      <CrownGapText crownGap={crownGap} />
      {nextCursor !== null && (
        <Button
          label="See the full leaderboard"
          variant="link"
          onPress={() => router.push({ pathname: '/leaderboards', params: { courtId } })}
        />
      )}
    </Column>
  );
}
