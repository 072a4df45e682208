import type { ServerConfig } from '../src/infrastructure/config/server-config';

export function createDevelopmentConfig(databaseUrl: string, publicUrl: string): ServerConfig {
  return {
    databaseUrl,
    publicUrl,
    hashSecret: 'development-only-hash-secret',
    contactEmail: 'support@streetball.example',
    mobileApp: { iosAppId: null, android: null, appStoreUrl: null, playStoreUrl: null },
    trustedProxies: [],
    metricsToken: null,
  };
}
