import type { ServerContext } from './context';

/** The signed-in player on whose behalf a use case runs. */
export interface Viewer {
  id: string;
  displayName: string;
  skillLevel: number;
  homeCourtId: string | null;
  isUnderSixteen: boolean;
  isAdult: boolean;
  isModerator: boolean;
}

export interface Session {
  id: string;
  /** Null between sign-in and sign-up. */
  viewer: Viewer | null;
}

/** Resolves to null for a token that is unknown, expired or revoked. */
export type TokenAuthenticator = (context: ServerContext, token: string) => Promise<Session | null>;
