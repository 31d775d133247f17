import { useMemo, type ReactElement } from 'react';

import { isForbidden } from '@/api/errors';
import { RestingIllustration } from '@/components/mascots/RestingIllustration';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ReviewList } from '@/components/review/ReviewList';
import { ReviewSkeleton } from '@/components/review/ReviewSkeleton';
import { PinnedTitle } from '@/components/study/PinnedTitle';
import { StudyPrompt } from '@/components/study/StudyPrompt';
import { Screen } from '@/components/ui/Screen';
import { Snackbar } from '@/components/ui/Snackbar';
import { useChapters } from '@/hooks/useChapters';
import { useReviewItems } from '@/hooks/useReview';
import { useStagedReviewDeletion } from '@/hooks/useReviewDeletion';
import { useTranslation } from '@/lib/i18n';
import { commitReviewDeletion, undoReviewDeletion } from '@/store/reviewDeletion';

export function UnlockedReview(): ReactElement {
  const { t } = useTranslation();
  const deletedId = useStagedReviewDeletion();
  const itemsQuery = useReviewItems();
  const chaptersQuery = useChapters();
  const items = useMemo(
    () => itemsQuery.data?.filter(({ questionId }) => questionId !== deletedId) ?? [],
    [itemsQuery.data, deletedId],
  );
  const isListVisible = items.length > 0 && chaptersQuery.data && !isForbidden(itemsQuery.error);
  return (
    <Screen header={!isListVisible && <PinnedTitle title={t('study.tabs.Review')} />}>
      <QueryBoundary queries={[chaptersQuery, itemsQuery]} skeleton={<ReviewSkeleton />}>
        {([chapters]) =>
          isListVisible ? (
            <ReviewList items={items} chapters={chapters} />
          ) : (
            <StudyPrompt
              illustration={<RestingIllustration />}
              title={t('review.empty.title')}
              message={t('review.empty.message')}
            />
          )
        }
      </QueryBoundary>
      {deletedId && (
        <Snackbar
          key={deletedId}
          message={t('review.deleted')}
          action={{ label: t('common.undo'), onPress: undoReviewDeletion }}
          onDismiss={commitReviewDeletion}
        />
      )}
    </Screen>
  );
}
