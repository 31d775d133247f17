import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { configureApi } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { useHasAccess } from '@/hooks/useEntitlement';
import { SessionContext } from '@/hooks/useSession';
import { startSession } from '@/store/auth';
import { cacheEntitlement } from '@/store/entitlement';

import { ACTIVE_ENTITLEMENT } from '../dev/api/fixtures';
import { IN_MEMORY_BASE_URL, InMemoryApi } from '../dev/api/InMemoryApi';

const HOUR_MS = 3_600_000;

jest.useFakeTimers();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The server's account is free, and the cache holds a subscription of `cachedAccountId`. */
async function renderAccess({ cachedAccountId = 'account-1', cacheAgeMs = 0, isReachable = true }) {
  const api = Object.assign(new InMemoryApi(), { isReachable });
  configureApi({ baseUrl: IN_MEMORY_BASE_URL, adapter: api.adapter });
  startSession(api.session);
  cacheEntitlement(cachedAccountId, ACTIVE_ENTITLEMENT);
  jest.advanceTimersByTime(cacheAgeMs);
  const queryClient = createQueryClient();
  const { result } = renderHook(useHasAccess, {
    wrapper: ({ children }) => (
      <SessionContext value={api.session}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    ),
  });
  await advanceTime(1);
  return result;
}

test('a cached entitlement is used for 24 hours', async () => {
  const access = await renderAccess({ cacheAgeMs: 23 * HOUR_MS });

  expect(access.current).toBe(true);
});

test('an entitlement cached over 24 hours ago is refetched', async () => {
  const access = await renderAccess({ cacheAgeMs: 25 * HOUR_MS });

  expect(access.current).toBe(false);
});

test('an entitlement that goes stale while the app is open is refetched', async () => {
  const access = await renderAccess({});

  await advanceTime(24 * HOUR_MS + 1_000);

  expect(access.current).toBe(false);
});

test("another account's cached entitlement is not used", async () => {
  const access = await renderAccess({ cachedAccountId: 'another-account', isReachable: false });

  expect(access.current).toBeUndefined();
});
