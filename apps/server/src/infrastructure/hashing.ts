import { createHmac } from 'node:crypto';

/** HMAC-SHA-256 of `parts`, for values with too little entropy for a plain hash: codes, emails, IP addresses. */
export function createKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
