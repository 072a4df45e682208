import { ERASED_DATA_DESCRIPTIONS, RETAINED_DATA_DESCRIPTIONS } from '@streetball/core/rules/account-deletion';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import type { ColorToken } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useProfile } from '../auth/account-provider';
import { useSession } from '../auth/session-provider';
import { ExportDataRow } from './export-data-row';

interface DescriptionListProps {
  title: string;
  descriptions: string[];
  icon: IconComponent;
  iconColor: ColorToken;
}

function DescriptionList({ title, descriptions, icon, iconColor }: DescriptionListProps): ReactNode {
  return (
    <Section title={title}>
      <Card gap={12}>
        {descriptions.map((description) => (
          <Row key={description} gap={10} align="flex-start">
            <Icon icon={icon} color={iconColor} weight="fill" />
            <Text>{description}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { displayName, email } = useProfile();
  const { endSession } = useSession();
  const { showConfirmation } = useSheets();
  const deleteAccount = useApiMutation('deleteAccount', {
    async onSuccess() {
      await endSession();
      showToast('Your account was deleted');
    },
  });
  const confirmDeletion = (): void =>
    showConfirmation({
      title: `Delete ${displayName}?`,
      message:
        'Your profile and messages are erased right away, and you leave every leaderboard. This can’t be undone.',
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      isDestructive: true,
      onConfirm: () => deleteAccount.mutate({}),
    });

  return (
    <Screen
      title="Delete account"
      gap={20}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Column gap={10}>
        <Text color="textMuted">
          Deleting is immediate and can’t be undone. You can take a copy of your data first.
        </Text>
        <ListCard>
          <ListRow icon={UserCircleIcon} title={displayName} subtitle={email} />
          <ExportDataRow />
        </ListCard>
      </Column>
      <DescriptionList
        title="What goes"
        descriptions={ERASED_DATA_DESCRIPTIONS}
        icon={XCircleIcon}
        iconColor="danger"
      />
      <DescriptionList
        title="What stays"
        descriptions={RETAINED_DATA_DESCRIPTIONS}
        icon={CheckCircleIcon}
        iconColor="textMuted"
      />
    </Screen>
  );
}
