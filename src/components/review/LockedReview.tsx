import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ThinkingIllustration } from '@/components/mascots/ThinkingIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useReviewCount } from '@/hooks/useReview';
import { useTranslation } from '@/lib/i18n';

export function LockedReview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReviewCount();
  return (
    <EmptyState
      illustration={<ThinkingIllustration color="gold" face="smile" icon="bookmarks" />}
      title={count > 0 ? t('review.locked.title', { count }) : t('review.locked.emptyTitle')}
      message={t('review.locked.message')}
    >
      <Button
        variant="accent"
        icon="lock-open"
        label={t('review.locked.unlock')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </EmptyState>
  );
}
