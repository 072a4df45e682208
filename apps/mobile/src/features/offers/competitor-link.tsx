import type { Competitor, HeadToHead } from '@streetball/core/contract/ratings';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { Touchable } from '../../ui/touchable';
import { CompetitorRow } from '../ratings/competitor-row';
import { formatRecord } from '../ratings/rating-texts';
import { openCompetitorPage } from '../ratings/standing-row';

/** Describes the viewer's record from the other side's point of view, like the record beside it. */
function describeHeadToHead({ winCount, lossCount }: HeadToHead): string {
  return winCount + lossCount === 0 ? 'never played you' : `${lossCount}–${winCount} against you`;
}

/** Opens the page of the player or team. `headToHead` is the viewer's record against it. */
export function CompetitorLink({
  competitor,
  headToHead,
}: {
  competitor: Competitor;
  headToHead?: HeadToHead;
}): ReactNode {
  const record = formatRecord(competitor);
  return (
    <Touchable onPress={() => openCompetitorPage(competitor.kind, competitor.id)}>
      <CompetitorRow
        competitor={competitor}
        subtitle={headToHead ? joinDetails(record, describeHeadToHead(headToHead)) : `${record} record`}
      />
    </Touchable>
  );
}
