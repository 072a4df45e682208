import type { Court } from '@streetball/core/contract/courts';
import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { ListCard, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { SURFACE_LABELS } from '../courts/surface-labels';
import { openCase } from '../moderation/open-case';
import { openReportForm } from '../reports/open-report-form';

export function CourtAboutSection({ court }: { court: Court }): ReactNode {
  const { id, surface, hasLights, accessNotes, attribution } = court;
  const facilities = joinDetails(
    surface && SURFACE_LABELS[surface],
    hasLights !== null && (hasLights ? 'Lit at night' : 'No lights'),
  );
  const { isModerator } = useProfile();
  const hasDetails = facilities !== '' || accessNotes !== '';
  return (
    <Section title="About this court">
      <ListCard>
        {hasDetails && <ListRow icon={InfoIcon} title={facilities || 'Access'} subtitle={accessNotes} />}
        <ListRow
          icon={PencilSimpleIcon}
          title={hasDetails ? 'Correct the details' : 'Add details'}
          subtitle={hasDetails ? undefined : 'Lights, surface and how to get in'}
          onPress={() => router.push(`/courts/${id}/edit`)}
        />
        <ListRow icon={FlagIcon} title="Report a problem" onPress={() => openReportForm('court', id)} />
        {isModerator && <ListRow icon={GavelIcon} title="Moderate" onPress={() => openCase('court', id)} />}
      </ListCard>
      {attribution !== null && (
        <Text variant="caption" align="center">
          {attribution}
        </Text>
      )}
    </Section>
  );
}
