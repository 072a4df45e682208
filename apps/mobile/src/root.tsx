import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { PlatformContext, type Platform } from './platform/platform';

const routeContext = require.context('./app');

export function App({ platform }: { platform: Platform }): ReactNode {
  return (
    <PlatformContext value={platform}>
      <ExpoRoot context={routeContext} />
    </PlatformContext>
  );
}
