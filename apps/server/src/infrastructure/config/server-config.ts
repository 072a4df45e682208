/** Identifies the released app to the public pages and the link association files. Each part is null until release. */
export interface MobileAppConfig {
  /** The team id and the bundle identifier, such as `ABCDE12345.com.example.streetball`. */
  iosAppId: string | null;
  /** `certificateFingerprints` are SHA-256 digests in colon-separated upper-case hexadecimal. */
  android: { packageName: string; certificateFingerprints: string[] } | null;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
}

export interface ServerConfig {
  databaseUrl: string;
  /** The key of every keyed hash. All instances must share it. */
  hashSecret: string;
  /** The origin of the public pages and share links, without a trailing slash. */
  publicUrl: string;
  /** Published on the contact, rules and privacy pages. */
  contactEmail: string;
  mobileApp: MobileAppConfig;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The Bearer token of GET /metrics. The route does not exist while this is null. */
  metricsToken: string | null;
}
