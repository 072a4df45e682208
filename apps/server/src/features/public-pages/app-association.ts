import type { FastifyInstance } from 'fastify';
import type { MobileAppConfig } from '../../infrastructure/config/server-config';

/** These files let iOS and Android open a share link in the app. A platform without its settings has no file. */
export function registerAppAssociation(
  http: FastifyInstance,
  { iosAppId, android }: MobileAppConfig,
  collectionNames: string[],
): void {
  if (iosAppId) {
    const components = collectionNames.map((name) => ({ '/': `/${name}/*` }));
    http.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }
  if (android) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  }
}
