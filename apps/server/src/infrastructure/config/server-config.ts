export interface ServerConfig {
  databaseUrl: string;
  /** The key of every keyed hash. All instances must share it. */
  hashSecret: string;
  /** The origin of the public pages and share links, without a trailing slash. */
  publicUrl: string;
}
