import type { Coordinates } from '@streetball/core/rules/geography';
import { focusManager } from '@tanstack/react-query';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { PermissionStatus } from '../../platform/capabilities';
import { usePlatform } from '../../platform/platform';
import { useRequiredContext } from '../../required-context';
import { useSheets } from '../../ui/sheets-provider';
import { showToast } from '../../ui/toast';

interface LocationState {
  /** Null until the first read has ended. */
  permission: PermissionStatus | null;
  /** The latest fix. It outlasts a failed read, but not the permission. */
  position: Coordinates | null;
  /** True while a read waits for a fix, which can take several seconds. */
  isLocating: boolean;
}

interface LocationControls extends LocationState {
  /** Shows the system prompt at once. For a control that has its own explanation beside it. */
  requestPermission: () => Promise<void>;
  /** Calls `onPosition` with a precise position, after explaining `reason` if the permission is missing. */
  requestPosition: (reason: string, onPosition: (position: Coordinates) => void) => Promise<void>;
}

const LocationContext = createContext<LocationControls | null>(null);

/** Reads the position at launch and on each return to the foreground. It never prompts by itself. */
export function LocationProvider({ children }: PropsWithChildren): ReactNode {
  const { location, openSystemSettings } = usePlatform();
  const { showConfirmation } = useSheets();
  const [state, setState] = useState<LocationState>({ permission: null, position: null, isLocating: false });

  const readPosition = useCallback(
    async (accuracy: 'approximate' | 'precise') => {
      const permission = await location.getPermission();
      if (permission !== 'granted') {
        setState({ permission, position: null, isLocating: false });
        return null;
      }
      setState((current) => ({ ...current, permission, isLocating: true }));
      const position = await location.getPosition(accuracy);
      setState((current) => ({ ...current, position: position ?? current.position, isLocating: false }));
      return position;
    },
    [location],
  );

  useEffect(() => {
    void readPosition('approximate');
    return focusManager.subscribe((isFocused) => isFocused && void readPosition('approximate'));
  }, [readPosition]);

  const controls = useMemo<LocationControls>(() => {
    async function deliverPosition(onPosition: (position: Coordinates) => void): Promise<void> {
      const position = await readPosition('precise');
      if (position) onPosition(position);
      else showToast('Can’t find you. Check that location is on.', NavigationArrowIcon);
    }

    return {
      ...state,
      async requestPermission() {
        await location.requestPermission();
        await readPosition('approximate');
      },
      async requestPosition(reason, onPosition) {
        const permission = await location.getPermission();
        if (permission === 'granted') return deliverPosition(onPosition);
        const isDenied = permission === 'denied';
        showConfirmation({
          title: isDenied ? 'Location is off for Streetball' : 'Use your location?',
          message: `${reason} Other players never see it.`,
          confirmLabel: isDenied ? 'Open Settings' : 'Continue',
          cancelLabel: 'Not now',
          onConfirm: () =>
            void (isDenied
              ? openSystemSettings()
              : location.requestPermission().then(() => deliverPosition(onPosition))),
        });
      },
    };
  }, [state, location, readPosition, showConfirmation, openSystemSettings]);

  return <LocationContext value={controls}>{children}</LocationContext>;
}

export function useLocation(): LocationControls {
  return useRequiredContext(LocationContext, 'LocationProvider');
}
