import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/lib/theme';

/** A hook and not a component, because a ScrollView clones its RefreshControl element. */
export function useRefreshControl(
  refresh: UseMutationResult<void, Error, void>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  // `refresh.isPending` changes a tick late, by when RefreshControl has retracted its spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    refresh.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
