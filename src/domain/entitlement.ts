import type { Entitlement } from '@/api/generated';

const MAX_CACHE_MS = 24 * 60 * 60 * 1000;
/** Bounds the polling when the phone's clock is past an `expiresAt` that the server's is not. */
const OVERDUE_CACHE_MS = 60_000;

export function grantsAccess({ state }: Entitlement): boolean {
  return state === 'trial' || state === 'active' || state === 'grace';
}

/** Returns how long after `fetchedAt` (epoch ms) the entitlement goes stale. */
export function getCacheDurationMs(entitlement: Entitlement, fetchedAt: number): number {
  if (!grantsAccess(entitlement) || entitlement.expiresAt === null) {
    return MAX_CACHE_MS;
  }
  const remainingMs = Date.parse(entitlement.expiresAt) - fetchedAt;
  return remainingMs > 0 ? Math.min(remainingMs, MAX_CACHE_MS) : OVERDUE_CACHE_MS;
}
