import type { ReactElement } from 'react';

import { RestingIllustration } from '@/components/mascots/RestingIllustration';
import { PracticeList } from '@/components/practice/PracticeList';
import { PracticeSkeleton } from '@/components/practice/PracticeSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { StudyPrompt } from '@/components/study/StudyPrompt';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { applyToResults } from '@/domain/pendingResults';
import { usePracticeEntries } from '@/hooks/useDaily';
import { usePendingResults } from '@/hooks/usePendingResults';
import { useTranslation } from '@/lib/i18n';
import type { RootScreenProps } from '@/navigation/types';

export function PracticeCollectionScreen({
  navigation,
}: RootScreenProps<'PracticeCollection'>): ReactElement {
  const { t } = useTranslation();
  const entriesQuery = usePracticeEntries();
  const entries = usePendingResults(entriesQuery.data, applyToResults) ?? [];
  return (
    <Screen
      header={<ScreenHeader title={t('study.practiceCollection')} onBack={navigation.goBack} />}
      footer={
        entries.some(({ isLocked }) => isLocked) && (
          <Button
            variant="accent"
            icon="lock-open"
            label={t('practice.unlock')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <QueryBoundary queries={[entriesQuery]} skeleton={<PracticeSkeleton />}>
        {() =>
          entries.length > 0 ? (
            <PracticeList entries={entries} />
          ) : (
            <StudyPrompt
              illustration={<RestingIllustration />}
              title={t('practice.emptyTitle')}
              message={t('practice.introduction')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
