import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useSavedSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { DisplaySection } from './DisplaySection';
import { LoadFailureCard } from './LoadFailureCard';
import { NotificationSection } from './NotificationSection';
import { StudySection } from './StudySection';

/** The sections whose values the server stores. They never show defaults in place of those. */
export function PreferenceSections(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { isPending, isLoadingError, refetch } = useSavedSettings();

  if (isPending) {
    return (
      <Skeleton>
        <SkeletonBlock style={tw`mt-2 w-16`} />
        <SkeletonBlock style={tw`h-43 rounded-card`} />
        <SkeletonBlock style={tw`mt-2 w-24`} />
        <SkeletonBlock style={tw`h-14 rounded-card`} />
      </Skeleton>
    );
  }
  if (isLoadingError) return <LoadFailureCard title={t('settings.loadFailed')} onRetry={refetch} />;
  return (
    <>
      <StudySection />
      <NotificationSection />
      <DisplaySection />
    </>
  );
}
