import type { ApiError } from '@streetball/core/contract/api-error';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import type { ModerationActionInput, ModerationActionName } from '@streetball/core/contract/moderation';
import type { RouteInput } from '@streetball/core/contract/routes';
import { MODERATION_NOTE_MAX_LENGTH } from '@streetball/core/rules/moderation';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';

/** The report that an action on this screen resolves. Undefined outside a report. */
export const ReportIdContext = createContext<string | undefined>(undefined);

export const NOTE_FIELD_PROPS = {
  label: 'Note (optional)',
  placeholder: 'Why you’re doing this',
  hint: 'Only moderators see it, in the audit log.',
  maxLength: MODERATION_NOTE_MAX_LENGTH,
};

interface ActionSheetProps<Name extends ModerationActionName> extends PropsWithChildren {
  routeName: Name;
  /** Null while the fields in `children` are incomplete, which disables the button. */
  input: Omit<RouteInput<Name>, keyof ModerationActionInput> | null;
  title: string;
  consequence: string;
  confirmLabel: string;
  successText: string;
  isDestructive?: boolean;
  onSuccess?: () => void;
  onRefusal?: Partial<Record<ErrorCode, (error: ApiError) => void>>;
}

/** Confirms one moderator action, with a note for the audit log. */
export function ActionSheet<Name extends ModerationActionName>(
  props: ActionSheetProps<Name> & { onClose: () => void },
): ReactNode {
  const { routeName, input, isDestructive = false, onRefusal, onClose } = props;
  const reportId = use(ReportIdContext);
  const { createId } = usePlatform();
  // The id is fixed while the sheet is open, so a retry after a timeout acts once.
  const [id] = useState(createId);
  const [note, setNote] = useState('');
  const action = useApiMutation(routeName, {
    onSuccess() {
      onClose();
      showToast(props.successText);
      props.onSuccess?.();
    },
    onRefusal,
  });
  return (
    <Sheet title={props.title} onClose={onClose}>
      <Text color="textMuted">{props.consequence}</Text>
      {props.children}
      <TextField {...NOTE_FIELD_PROPS} value={note} onChangeText={setNote} />
      <Button
        label={props.confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={input === null}
        isLoading={action.isPending}
        // The compiler cannot rejoin the two halves of a generic input type.
        onPress={() => action.mutate({ ...input, id, reportId, note } as RouteInput<Name>)}
      />
    </Sheet>
  );
}

/** A list row that opens its ActionSheet. `isInputDestructive` marks the sheet's button, and not the row, as destructive. */
export function ActionRow<Name extends ModerationActionName>(
  props: ActionSheetProps<Name> & { label: string; icon: IconComponent; isInputDestructive?: boolean },
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.label}
        titleColor={props.isDestructive ? 'danger' : 'text'}
        icon={props.icon}
        iconColor={props.isDestructive ? 'danger' : 'textMuted'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          {...props}
          isDestructive={props.isDestructive ?? props.isInputDestructive}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
