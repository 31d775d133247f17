import { useDeviceTokenSync } from '@/hooks/sync/useDeviceTokenSync';
import { useEntitlementSync } from '@/hooks/sync/useEntitlementSync';
import { useHomePrefetch } from '@/hooks/sync/useHomePrefetch';
import { useOutboxSync } from '@/hooks/sync/useOutboxSync';
import { useSettingsSync } from '@/hooks/sync/useSettingsSync';

/** Runs the signed-in account's background requests. None of them navigates. */
export function AccountSync(): null {
  useHomePrefetch();
  useOutboxSync();
  useSettingsSync();
  useEntitlementSync();
  useDeviceTokenSync();
  return null;
}
