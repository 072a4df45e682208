import type { NotificationPreferences } from '@streetball/core/contract/notifications';
import type { Profile } from '@streetball/core/contract/users';
import { isBroadcastCategory, OPTIONAL_CATEGORIES, type OptionalCategory } from '@streetball/core/rules/notifications';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, useSetApiQueryData } from '../../api/use-api-query';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { FormSkeleton } from '../../ui/skeleton';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { CATEGORY_LABELS } from './categories';
import { PushPermissionNotice } from './push-permission-notice';

const DESCRIPTIONS: Record<OptionalCategory, string> = {
  nearbyRuns: 'New runs around you or your home court',
  homeCourt: 'When it fills up, at most once a day',
  myRuns: 'Reminders, changes, invites and waitlist spots',
  messages: 'Direct, team and match chats',
  ranked: 'Requests, challenges, scores and crowns',
  teams: 'Invites and roster changes',
  tournaments: 'Brackets, your next game and results',
};

const GROUPS = [
  {
    title: 'Finding games',
    note: 'Turn one off and it stays out of your inbox too.',
    categories: OPTIONAL_CATEGORIES.filter(isBroadcastCategory),
  },
  {
    title: 'Your games and chats',
    note: 'Turn one off to stop its pushes. You still get it in your inbox.',
    categories: OPTIONAL_CATEGORIES.filter((category) => !isBroadcastCategory(category)),
  },
];

function describeCategory(category: OptionalCategory, { homeCourt, isUnderSixteen }: Profile): string {
  // The location of a player under 16 is not stored.
  const isHomeCourtRequired = category === 'homeCourt' || (category === 'nearbyRuns' && isUnderSixteen);
  if (!isHomeCourtRequired) return DESCRIPTIONS[category];
  if (!homeCourt) return 'Starts once you set a home court';
  return category === 'nearbyRuns' ? 'New runs near your home court' : DESCRIPTIONS[category];
}

function PreferenceRow({
  category,
  preferences,
}: {
  category: OptionalCategory;
  preferences: NotificationPreferences;
}): ReactNode {
  const profile = useProfile();
  const setQueryData = useSetApiQueryData();
  const mutation = useApiMutation('setNotificationPreference', {
    onSuccess: (output) => setQueryData('getNotificationPreferences', {}, output),
  });
  return (
    <SwitchRow
      title={CATEGORY_LABELS[category].name}
      subtitle={describeCategory(category, profile)}
      // The switch moves at once, and returns to the stored value if the call fails.
      value={mutation.isPending ? mutation.variables.isEnabled : preferences[category]}
      onChange={(isEnabled) => mutation.mutate({ category, isEnabled })}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const query = useApiQuery('getNotificationPreferences', {}, { topics: ['account:notifications'] });
  return (
    <Screen title="Notification settings" gap={24} onRefresh={query.refetch}>
      <PushPermissionNotice />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(preferences) =>
          GROUPS.map(({ title, note, categories }) => (
            <Column key={title} gap={8}>
              <Text variant="label" role="heading">
                {title}
              </Text>
              <ListCard>
                {categories.map((category) => (
                  <PreferenceRow key={category} category={category} preferences={preferences} />
                ))}
              </ListCard>
              <Text variant="caption">{note}</Text>
            </Column>
          ))
        }
      </QueryView>
    </Screen>
  );
}
