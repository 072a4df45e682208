import type * as v from 'valibot';

/**
 * - `public`: no session.
 * - `session`: a session whose profile may not exist yet.
 * - `player`: a session with a profile. This is the default.
 * - `moderator`: a player with the moderator role.
 */
export type RouteAccess = 'public' | 'session' | 'player' | 'moderator';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to API_PREFIX. Each `:name` segment is an entry of `input`. */
  path: string;
  summary: string;
  access?: RouteAccess;
  /** Counted per player, or per IP address when the request has no player. */
  rateLimit?: RateLimit;
  /** One flat object. Entries that are not in the path are the query of a GET or DELETE, otherwise the JSON body. */
  input: v.GenericSchema & { entries: v.ObjectEntries };
  output: v.GenericSchema;
}

export type RouteTable = Record<string, RouteDefinition>;

export const API_PREFIX = '/v1';

export function hasRequestBody({ method }: RouteDefinition): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export function getPathParameterNames({ path }: RouteDefinition): string[] {
  return path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}
