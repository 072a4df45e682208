import type { Profile } from '@streetball/core/contract/users';
import type { KeyValueStorage } from '../../platform/capabilities';

const STORAGE_KEY = 'session';

export type SessionState =
  // `expiredEmail` is set when the server ended the session, and prefills the sign-in form.
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'signingUp'; token: string }
  | { status: 'signedIn'; token: string; profile: Profile };

export async function loadSession(storage: KeyValueStorage): Promise<SessionState> {
  const text = await storage.getItem(STORAGE_KEY);
  return text === null ? { status: 'signedOut' } : (JSON.parse(text) as SessionState);
}

export function saveSession(storage: KeyValueStorage, session: SessionState): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(session));
}
