import type { Run } from '@streetball/core/contract/runs';
import { MIN_BALANCED_PLAYER_COUNT } from '@streetball/core/rules/balanced-sides';
import { isRunActive } from '@streetball/core/rules/runs';
import { ShuffleIcon } from 'phosphor-react-native/src/icons/Shuffle';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useProfile } from '../auth/account-provider';
import { useCacheRun } from './run-queries';

const SIDE_LETTERS = 'ABCDEF';

function SideCard({ side, letter }: { side: Run['sides'][number]; letter: string }): ReactNode {
  const viewerId = useProfile().id;
  const flexBasis = useIsLargeText() ? '100%' : '45%';
  const isOwnSide = side.players.some((player) => player.id === viewerId);
  return (
    <Card tone={isOwnSide ? 'accent' : undefined} gap={10} style={{ flexGrow: 1, flexBasis }}>
      <Column>
        <Text variant="heading" size={20} color={isOwnSide ? 'accentText' : 'text'}>
          {`Team ${letter}${isOwnSide ? ' · you' : ''}`}
        </Text>
        <Text variant="caption">Avg. skill {side.averageSkillLevel.toFixed(1)}</Text>
      </Column>
      {side.players.map(({ id, displayName }) => (
        <Row key={id}>
          <Avatar id={id} name={displayName} size={26} />
          <Text size={14} numberOfLines={1}>
            {displayName}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function RunSidesSection({ run }: { run: Run }): ReactNode {
  const { haptics } = usePlatform();
  const cacheRun = useCacheRun();
  const balanceSides = useApiMutation('balanceRunSides', {
    onSuccess(updatedRun) {
      cacheRun(updatedRun);
      haptics.playFeedback('selection');
    },
  });
  const canBalance = run.isHost && isRunActive(run.status) && run.playerCount >= MIN_BALANCED_PLAYER_COUNT;
  const buttonProps = {
    icon: ShuffleIcon,
    variant: 'secondary',
    isLoading: balanceSides.isPending,
    onPress: () => balanceSides.mutate({ runId: run.id }),
  } as const;
  if (run.sides.length === 0) return canBalance && <Button label="Make even teams" {...buttonProps} />;

  const assignedIds = new Set(run.sides.flatMap((side) => side.players.map((player) => player.id)));
  const unassignedNames = run.players
    .filter((player) => !assignedIds.has(player.id))
    .map((player) => player.displayName);
  return (
    <Section title="Teams" action={canBalance && <Button label="Reshuffle" size="small" {...buttonProps} />}>
      <Row wrap align="stretch">
        {run.sides.map((side, index) => (
          <SideCard key={index} side={side} letter={SIDE_LETTERS.charAt(index)} />
        ))}
      </Row>
      <Text variant="caption">
        {unassignedNames.length > 0
          ? `Not on a team yet: ${unassignedNames.join(', ')}`
          : 'Split by skill level and rating.'}
      </Text>
    </Section>
  );
}
