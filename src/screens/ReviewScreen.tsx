import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { LockedReview } from '@/components/review/LockedReview';
import { ReviewSkeleton } from '@/components/review/ReviewSkeleton';
import { UnlockedReview } from '@/components/review/UnlockedReview';
import { PinnedTitle } from '@/components/study/PinnedTitle';
import { Screen } from '@/components/ui/Screen';
import { useEntitlement, useHasAccess } from '@/hooks/useEntitlement';
import { useTranslation } from '@/lib/i18n';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const hasAccess = useHasAccess();
  if (hasAccess) return <UnlockedReview />;
  return (
    <Screen header={<PinnedTitle title={t('study.tabs.Review')} />}>
      <QueryBoundary queries={[entitlement]} skeleton={<ReviewSkeleton />}>
        {() => <LockedReview />}
      </QueryBoundary>
    </Screen>
  );
}
