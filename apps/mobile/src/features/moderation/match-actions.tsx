import type { ModeratedMatch } from '@streetball/core/contract/moderation-views';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RadioList } from '../../ui/radio-list';
import { ActionRow } from './action-sheet';

type Score = NonNullable<ModeratedMatch['score']>;

interface Decision {
  value: string;
  title: string;
  description: string;
  score: Score | null;
}

/** "JayRock won 21–11" */
export function describeScore({ sides }: ModeratedMatch, { a, b }: Score): string {
  return `${sides[a > b ? 'a' : 'b'].name} won ${Math.max(a, b)}–${Math.min(a, b)}`;
}

/** A score is its option's value, so a submission that changes while the sheet is open clears the selection. */
function listDecisions(match: ModeratedMatch): Decision[] {
  const claimedScores = [match.sides.a, match.sides.b].flatMap(({ name, claim }): Decision[] => {
    if (claim === null || claim === 'not_played') return [];
    const title = describeScore(match, claim);
    return [{ value: `${claim.a}-${claim.b}`, title, description: `As submitted by ${name}`, score: claim }];
  });
  return [...claimedScores, { value: 'void', title: 'Void the match', description: 'No rating changes', score: null }];
}

function DecisionAction({ match }: { match: ModeratedMatch }): ReactNode {
  const [selectedValue, setSelectedValue] = useState<string>();
  const decisions = listDecisions(match);
  const decision = decisions.find(({ value }) => value === selectedValue);
  return (
    <ActionRow
      routeName="decideDispute"
      input={decision ? { matchId: match.id, score: decision.score } : null}
      label="Decide dispute"
      icon={CheckCircleIcon}
      title="Decide the dispute"
      consequence="Ratings and court points apply at once, and both sides are told."
      confirmLabel={decision ? 'Confirm decision' : 'Pick a result first'}
      successText="Dispute decided"
    >
      <RadioList label="Result" options={decisions} value={selectedValue} onChange={setSelectedValue} />
    </ActionRow>
  );
}

export function MatchActions({ match }: { match: ModeratedMatch }): ReactNode {
  if (match.status !== 'disputed' && match.status !== 'confirmed') {
    const title = match.status === 'void' ? 'This match is void' : 'This match has no result yet';
    return (
      <Notice
        icon={WarningCircleIcon}
        title={title}
        message="You can decide a dispute or reverse a confirmed result."
      />
    );
  }
  return (
    <ListCard>
      {match.status === 'disputed' ? (
        <DecisionAction match={match} />
      ) : (
        <ActionRow
          routeName="reverseMatch"
          input={{ matchId: match.id }}
          label="Reverse match"
          icon={XCircleIcon}
          isDestructive
          title="Reverse this match?"
          consequence="Both rating changes are taken back and its court points are removed. This can’t be undone."
          confirmLabel="Reverse"
          successText="Match reversed"
        />
      )}
    </ListCard>
  );
}
