import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';

import { getFailureKind, isForbidden } from '@/api/errors';
import { ThinkingIllustration } from '@/components/mascots/ThinkingIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useUnsentAnswerCount } from '@/hooks/useOutbox';
import { useTranslation } from '@/lib/i18n';

type QueryData<Queries extends readonly UseQueryResult[]> = {
  [Index in keyof Queries]: Exclude<Queries[Index]['data'], undefined>;
};

interface QueryBoundaryProps<Queries extends readonly UseQueryResult[]> {
  queries: Queries;
  skeleton: ReactNode;
  children: (data: QueryData<Queries>) => ReactNode;
}

/** Renders `children` once every query has data. A failed refetch keeps the loaded content. */
export function QueryBoundary<const Queries extends readonly UseQueryResult[]>({
  queries,
  skeleton,
  children,
}: QueryBoundaryProps<Queries>): ReactNode {
  const navigation = useNavigation();
  const openPaywall = (): void => navigation.navigate('Paywall');

  // Only the load that opened the screen is a foreground request; a later refetch never navigates.
  const hasLoadedOnce = queries.every((query) => query.isFetchedAfterMount);
  const openPaywallIfForbidden = useEffectEvent(() => {
    const isRefused = queries.some((query) => query.isLoadingError && isForbidden(query.error));
    if (isRefused && navigation.isFocused()) {
      openPaywall();
    }
  });
  useEffect(() => {
    if (hasLoadedOnce) {
      openPaywallIfForbidden();
    }
  }, [hasLoadedOnce]);

  if (queries.some((query) => isForbidden(query.error))) {
    return <LockedState onUnlock={openPaywall} />;
  }
  const failedQueries = queries.filter((query) => query.isLoadingError);
  if (failedQueries.length > 0) {
    return <FailedState queries={failedQueries} />;
  }
  if (queries.some((query) => query.isPending)) {
    return skeleton;
  }
  return children(queries.map((query) => query.data) as QueryData<Queries>);
}

function FailedState({ queries }: { queries: UseQueryResult[] }): ReactElement {
  const kind = getFailureKind(queries[0]?.error);
  const unsentAnswerCount = useUnsentAnswerCount();
  return (
    <ErrorState
      kind={kind}
      unsentAnswerCount={kind === 'offline' ? unsentAnswerCount : 0}
      onRetry={() => queries.forEach((query) => query.refetch())}
    />
  );
}

function LockedState({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<ThinkingIllustration color="gold" icon="lock-closed" />}
      title={t('access.locked.title')}
      message={t('access.locked.message')}
    >
      <Button label={t('access.locked.unlock')} onPress={onUnlock} />
    </EmptyState>
  );
}
