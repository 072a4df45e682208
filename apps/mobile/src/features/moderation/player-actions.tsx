import type { ModeratedMessage, ModeratedUser } from '@streetball/core/contract/moderation-views';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';
import { BirthDateButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { ListCard } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ActionRow } from './action-sheet';

function SuspensionAction({ user }: { user: ModeratedUser }): ReactNode {
  const input = { playerId: user.id };
  if (user.status === 'suspended') {
    return (
      <ActionRow
        key="reinstate"
        routeName="reinstatePlayer"
        input={input}
        label="Reinstate player"
        icon={CheckCircleIcon}
        title={`Reinstate ${user.displayName}?`}
        consequence="They can sign in again and return to the leaderboard. What the suspension cancelled stays cancelled."
        confirmLabel="Reinstate"
        successText="Player reinstated"
      />
    );
  }
  return (
    <ActionRow
      key="suspend"
      routeName="suspendPlayer"
      input={input}
      label="Suspend player"
      icon={ProhibitIcon}
      isDestructive
      title={`Suspend ${user.displayName}?`}
      consequence="They’re signed out everywhere at once and can’t sign in until reinstated. Their runs, offers, tournaments and upcoming 1v1 matches are cancelled, and they leave their teams."
      confirmLabel="Suspend"
      successText="Player suspended"
    />
  );
}

function BirthDateAction({ user }: { user: ModeratedUser }): ReactNode {
  const [birthDate, setBirthDate] = useState<string>();
  // The server decides the age, in the player's time zone. Its refusal turns the button into the second confirmation.
  const [underageDate, setUnderageDate] = useState<string>();
  const isUnderage = birthDate !== undefined && birthDate === underageDate;
  const dateLabel = birthDate === undefined ? 'Pick a date first' : 'Save date of birth';
  return (
    <ActionRow
      routeName="correctBirthDate"
      input={birthDate === undefined ? null : { playerId: user.id, birthDate, isDeletionConfirmed: isUnderage }}
      label="Correct date of birth"
      icon={CalendarBlankIcon}
      title="Correct date of birth"
      consequence={`If this makes ${user.displayName} younger than 16, their offers, open matches, tournament entries and court points end, and their location is erased.`}
      confirmLabel={isUnderage ? 'Delete the account' : dateLabel}
      successText={isUnderage ? 'The account is being deleted' : 'Date of birth corrected'}
      isInputDestructive={isUnderage}
      onRefusal={{ below_minimum_age: () => setUnderageDate(birthDate) }}
    >
      <Field label="Date of birth">
        <BirthDateButton value={birthDate} onChange={setBirthDate} />
      </Field>
      {isUnderage && (
        <Notice
          icon={WarningCircleIcon}
          tone="danger"
          title="That makes them younger than 13"
          message="Streetball is 13+, so saving this date deletes the account for good. Check the year."
        />
      )}
    </ActionRow>
  );
}

/** `message` adds its removal to the actions on its sender. */
export function PlayerActions({ user, message }: { user: ModeratedUser; message?: ModeratedMessage }): ReactNode {
  const isAccountEditable = user.status !== 'deleted' && !user.isModerator;
  const isMessageRemovable = message !== undefined && !message.isRemoved;
  if (!isAccountEditable && !isMessageRemovable) {
    const title = user.isModerator ? 'This player is a moderator' : 'This account is deleted';
    return <Notice icon={WarningCircleIcon} title={title} message="There’s nothing that you can change here." />;
  }
  return (
    <ListCard>
      {isMessageRemovable && (
        <ActionRow
          routeName="removeReportedMessage"
          input={{ messageId: message.id }}
          label="Remove message"
          icon={TrashIcon}
          isDestructive
          title="Remove this message?"
          consequence={`It disappears for everyone in the chat, and ${user.displayName} is told. The report keeps its copy.`}
          confirmLabel="Remove"
          successText="Message removed"
        />
      )}
      {isAccountEditable && <SuspensionAction user={user} />}
      {isAccountEditable && (
        <ActionRow
          routeName="resetDisplayName"
          input={{ playerId: user.id }}
          label="Reset name"
          icon={PencilSimpleIcon}
          title={`Reset the name ${user.displayName}?`}
          consequence="It becomes “Player” and a number, and they’re asked to pick a new one."
          confirmLabel="Reset"
          successText="Name reset"
        />
      )}
      {isAccountEditable && <BirthDateAction user={user} />}
    </ListCard>
  );
}
