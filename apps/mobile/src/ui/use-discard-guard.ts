import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useSheets } from './sheets-provider';

/** Asks before a screen with unsaved input closes. Call the returned function after saving, before navigating. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { showConfirmation } = useSheets();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return leaveScreen();
    showConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return () => {
    isSaved.current = true;
  };
}
