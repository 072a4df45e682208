import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform';

export function useHideSplashScreen(isContentReady = true): void {
  const { hideSplashScreen } = usePlatform();
  useEffect(() => {
    if (isContentReady) hideSplashScreen();
  }, [hideSplashScreen, isContentReady]);
}
