import type { ServerConfig } from '../src/infrastructure/config/server-config';

export function createDevelopmentConfig(databaseUrl: string, publicUrl: string): ServerConfig {
  return { databaseUrl, publicUrl, hashSecret: 'development-only-hash-secret' };
}
