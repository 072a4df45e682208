import type { ModeratedTeam } from '@streetball/core/contract/moderation-views';
import { teamDetailsSchema } from '@streetball/core/contract/teams';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { ListCard } from '../../ui/list-row';
import { TextField } from '../../ui/text-field';
import { ActionRow } from './action-sheet';

export function TeamActions({ team }: { team: ModeratedTeam }): ReactNode {
  const [name, setName] = useState('');
  const result = v.safeParse(teamDetailsSchema.entries.name, name);
  return (
    <ListCard>
      <ActionRow
        routeName="renameTeam"
        input={result.success ? { teamId: team.id, name } : null}
        label="Rename team"
        icon={PencilSimpleIcon}
        title={`Rename ${team.name}`}
        consequence="The members are told that the name broke the community rules."
        confirmLabel={result.success ? 'Rename' : 'Enter a name first'}
        successText="Team renamed"
      >
        <TextField
          label="New name"
          value={name}
          onChangeText={setName}
          error={name === '' ? undefined : result.issues?.[0].message}
        />
      </ActionRow>
    </ListCard>
  );
}
