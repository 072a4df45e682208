import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../required-context';
import { Button } from './button';
import type { IconComponent } from './icon';
import { List, ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  /** Null omits the button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onConfirm: () => void;
}

interface Sheets {
  /** False entries are omitted. */
  showActions: (title: string, actions: (SheetAction | false)[]) => void;
  showConfirmation: (confirmation: Confirmation) => void;
}

type OpenSheet = { title: string; actions: SheetAction[] } | Confirmation;

const SheetsContext = createContext<Sheets | null>(null);

/** One overlay shows both kinds of sheet, so that an action can lead straight to its confirmation. */
export function SheetsProvider({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheets = useMemo<Sheets>(() => {
    function openSheet(content: OpenSheet): void {
      // An overlay does not take the focus from a text field.
      Keyboard.dismiss();
      setSheet(content);
    }
    return {
      showActions: (title, actions) => openSheet({ title, actions: actions.filter((action) => action !== false) }),
      showConfirmation: openSheet,
    };
  }, []);

  function closeSheet(afterClose?: () => void): void {
    setSheet(null);
    afterClose?.();
  }

  return (
    <SheetsContext value={sheets}>
      {children}
      {sheet && (
        <Sheet isOverlay title={sheet.title} onClose={() => closeSheet()}>
          {'actions' in sheet ? (
            <List>
              {sheet.actions.map(({ label, description, icon, isDestructive, onPress }) => (
                <ListRow
                  key={label}
                  title={label}
                  subtitle={description}
                  icon={icon}
                  iconColor={isDestructive ? 'danger' : 'textMuted'}
                  titleColor={isDestructive ? 'danger' : 'text'}
                  trailing={null}
                  onPress={() => closeSheet(onPress)}
                />
              ))}
            </List>
          ) : (
            <>
              <Text color="textMuted" style={{ marginBottom: 8 }}>
                {sheet.message}
              </Text>
              <Button
                label={sheet.confirmLabel}
                variant={sheet.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeSheet(sheet.onConfirm)}
              />
              {sheet.cancelLabel !== null && (
                <Button label={sheet.cancelLabel ?? 'Go back'} variant="secondary" onPress={() => closeSheet()} />
              )}
            </>
          )}
        </Sheet>
      )}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  return useRequiredContext(SheetsContext, 'SheetsProvider');
}
