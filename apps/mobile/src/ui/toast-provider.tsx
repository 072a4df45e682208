import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

// Clears the tab bar and a screen's footer button.
const TOAST_BOTTOM_OFFSET = 84;

/** The ids of the mounted ModalToastHosts, in mount order, with their setter. */
const HostIdsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => undefined]);

/** The library's own iOS overlay is modal, which confines VoiceOver to the toast. */
function NonModalOverlay({ children }: PropsWithChildren): ReactNode {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

function ToastHost(): ReactNode {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + TOAST_BOTTOM_OFFSET;
  return (
    <Toaster
      position="bottom-center"
      offset={offset}
      visibleToasts={1}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}

/** Shows toasts over `children`, unless a modal is showing them. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const hostIdsState = useState<string[]>([]);
  return (
    <HostIdsContext value={hostIdsState}>
      {children}
      {hostIdsState[0].length === 0 && <ToastHost />}
    </HostIdsContext>
  );
}

/** Every mounted Toaster shows every toast, so only the topmost modal mounts one. */
export function ModalToastHost(): ReactNode {
  const id = useId();
  const [hostIds, setHostIds] = use(HostIdsContext);
  useEffect(() => {
    setHostIds((ids) => [...ids, id]);
    return () => setHostIds((ids) => ids.filter((hostId) => hostId !== id));
  }, [id, setHostIds]);
  return hostIds.at(-1) === id ? <ToastHost /> : null;
}
