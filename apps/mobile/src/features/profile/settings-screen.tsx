import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useSetApiQueryData } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { ListCard, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useSheets } from '../../ui/sheets-provider';
import { SwitchRow } from '../../ui/switch-row';
import { showErrorToast } from '../../ui/toast';
import { ExportDataRow } from '../account-deletion/export-data-row';
import { useProfile } from '../auth/account-provider';
import { useSession } from '../auth/session-provider';

const PUBLIC_PAGES = [
  { title: 'Community rules', path: '/rules' },
  { title: 'Privacy', path: '/privacy' },
  { title: 'Contact us', path: '/contact' },
];

function PresenceSwitch(): ReactNode {
  const { isPresenceHidden } = useProfile();
  const setQueryData = useSetApiQueryData();
  const updateProfile = useApiMutation('updateProfile', {
    onSuccess: (profile) => setQueryData('getProfile', {}, profile),
  });
  return (
    <SwitchRow
      icon={EyeIcon}
      title="Show my name at courts"
      subtitle="When it’s off, you’re counted in who’s playing but not named."
      value={!(updateProfile.isPending ? updateProfile.variables.isPresenceHidden : isPresenceHidden)}
      onChange={(isShown) => updateProfile.mutate({ isPresenceHidden: !isShown })}
    />
  );
}

function SignOutButton(): ReactNode {
  const { endSession } = useSession();
  const { showConfirmation } = useSheets();
  // The server must revoke the session first, or this phone would keep receiving the account's pushes.
  const signOut = useApiMutation('signOut', {
    onSuccess: endSession,
    onRefusal: { unauthenticated: () => void endSession() },
  });
  function confirmSignOut(): void {
    showConfirmation({
      title: 'Sign out?',
      message: 'Notifications stop on this phone, and any unsent messages are discarded.',
      confirmLabel: 'Yes, sign out',
      isDestructive: true,
      onConfirm: () => signOut.mutate({}),
    });
  }
  return <Button label="Sign out" variant="secondary" isLoading={signOut.isPending} onPress={confirmSignOut} />;
}

export function SettingsScreen(): ReactNode {
  const { apiUrl, openUrl } = usePlatform();
  const { isModerator, isUnderSixteen } = useProfile();
  return (
    <Screen title="Settings" gap={20}>
      <ListCard>
        <ListRow
          icon={PencilSimpleIcon}
          title="Edit profile"
          subtitle="Name, skill and home court"
          onPress={() => router.push('/settings/edit')}
        />
        <ListRow icon={BellIcon} title="Notifications" onPress={() => router.push('/settings/notifications')} />
        {isModerator && <ListRow icon={GavelIcon} title="Moderation" onPress={() => router.push('/moderation')} />}
      </ListCard>
      <Field label="Privacy and safety">
        <ListCard>
          {isUnderSixteen ? (
            <ListRow
              icon={EyeSlashIcon}
              title="Your name is hidden at courts"
              subtitle="Until you’re 16, you’re counted in who’s playing but not named."
            />
          ) : (
            <PresenceSwitch />
          )}
          <ListRow icon={ProhibitIcon} title="Blocked players" onPress={() => router.push('/settings/blocked')} />
          <ExportDataRow />
          <ListRow
            icon={TrashIcon}
            iconColor="danger"
            titleColor="danger"
            title="Delete my account and data"
            onPress={() => router.push('/settings/delete-account')}
          />
        </ListCard>
      </Field>
      <Field label="About">
        <ListCard>
          {PUBLIC_PAGES.map(({ title, path }) => (
            <ListRow key={path} title={title} onPress={() => void openUrl(apiUrl + path).catch(showErrorToast)} />
          ))}
        </ListCard>
      </Field>
      <SignOutButton />
    </Screen>
  );
}
