import { DAY_MS, HOUR_MS } from '@streetball/core/rules/durations';
import { getClientNetwork } from '../../infrastructure/http/client-network';
import type { NamedRateLimit } from '../../infrastructure/http/rate-limiter';

export interface CodeClient {
  email: string;
  ipAddress: string;
}

interface SubjectLimit {
  limit: NamedRateLimit;
  subject: string[];
}

// Each list runs from the narrowest subject to the widest, and counting stops at the first exceeded limit. One
// client therefore reaches its own limit before it can exhaust the limit of the email and lock its owner out.

export function getCodeRequestLimits({ email, ipAddress }: CodeClient): SubjectLimit[] {
  const network = getClientNetwork(ipAddress);
  return [
    { limit: { name: 'codeRequestsPerClient', maxCount: 10, windowMs: HOUR_MS }, subject: [email, network] },
    { limit: { name: 'codeRequestsPerIpAddress', maxCount: 600, windowMs: HOUR_MS }, subject: [network] },
    { limit: { name: 'codeRequestsPerEmail', maxCount: 30, windowMs: HOUR_MS }, subject: [email] },
  ];
}

export function getCodeFailureLimits({ email, ipAddress }: CodeClient): SubjectLimit[] {
  const errorCode = 'sign_in_locked';
  const client = [email, getClientNetwork(ipAddress)];
  return [
    { limit: { name: 'hourlyCodeFailuresPerClient', maxCount: 15, windowMs: HOUR_MS, errorCode }, subject: client },
    { limit: { name: 'dailyCodeFailuresPerClient', maxCount: 45, windowMs: DAY_MS, errorCode }, subject: client },
    { limit: { name: 'dailyCodeFailuresPerEmail', maxCount: 100, windowMs: DAY_MS, errorCode }, subject: [email] },
  ];
}
