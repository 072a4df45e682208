import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { router } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { ScrollRow } from '../../ui/scroll-row';
import { LineupPicker } from '../teams/lineup-picker';
import type { SideSelection } from './use-side-selection';

/** Renders nothing for a 1v1 side. */
export function TeamLineupFields({ selection }: { selection: SideSelection }): ReactNode {
  const { options, option, lineup } = selection;
  if (!option || !lineup) return null;
  const missingCount = LINEUP_SIZE - option.roster.length;
  return (
    <>
      <Field label="Team">
        <ScrollRow>
          {options.map(({ competitor }) => (
            <Chip
              key={competitor.id}
              label={`${competitor.name} · ${competitor.rating}`}
              isSelected={competitor.id === lineup.teamId}
              onPress={() => selection.selectOption(competitor.id)}
            />
          ))}
        </ScrollRow>
        {missingCount > 0 && (
          <Notice
            tone="accent"
            icon={UsersThreeIcon}
            title={`You need ${formatCount(missingCount, 'more player')}`}
            message="Invites count once they’re accepted. Open the team to invite people."
            onPress={() => router.push(`/teams/${lineup.teamId}`)}
          />
        )}
      </Field>
      {option.refusalReason === null && (
        <Field label="Lineup" hint="Only these three earn court points. You can change them until the start.">
          <LineupPicker roster={option.roster} playerIds={lineup.playerIds} onChange={selection.setPlayerIds} />
        </Field>
      )}
    </>
  );
}
