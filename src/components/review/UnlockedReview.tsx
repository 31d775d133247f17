import type { ReactElement } from 'react';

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
import { useReviewDeletion } from '@/hooks/useReviewDeletion';
import { useTranslation } from '@/lib/i18n';

export function UnlockedReview(): ReactElement {
  const { t } = useTranslation();
  const { deletedItem, deleteItem, undoDeletion, dismissUndo } = useReviewDeletion();
  const queries = [useReviewItems(), useChapters()] as const;
  const isListVisible = queries.every(({ data, error }) => data?.length && !isForbidden(error));
  return (
    <Screen header={!isListVisible && <PinnedTitle title={t('study.tabs.Review')} />}>
      <QueryBoundary queries={queries} skeleton={<ReviewSkeleton />}>
        {([items, chapters]) =>
          items.length > 0 ? (
            <ReviewList items={items} chapters={chapters} onDelete={deleteItem} />
          ) : (
            <StudyPrompt
              illustration={<RestingIllustration />}
              title={t('review.empty.title')}
              message={t('review.empty.message')}
            />
          )
        }
      </QueryBoundary>
      {deletedItem && (
        <Snackbar
          key={deletedItem.questionId}
          message={t('review.deleted')}
          action={{ label: t('common.undo'), onPress: undoDeletion }}
          onDismiss={dismissUndo}
        />
      )}
    </Screen>
  );
}
