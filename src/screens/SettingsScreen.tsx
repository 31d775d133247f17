import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { PreferenceSections } from '@/components/settings/PreferenceSections';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { CollapsedTitleBar, LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Snackbar } from '@/components/ui/Snackbar';
import { useScrollThreshold } from '@/components/ui/useScrollThreshold';
import { useSettingsEditor } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPastThreshold, onScroll } = useScrollThreshold();
  const { hasSaveFailed, dismissSaveFailure } = useSettingsEditor();
  return (
    <Screen>
      <ScreenScrollView onScroll={onScroll}>
        <LargeTitle title={t('settings.title')} />
        <SubscriptionSection />
        <PreferenceSections />
        <AccountSection />
        <AboutSection />
      </ScreenScrollView>
      <CollapsedTitleBar title={t('settings.title')} isVisible={isPastThreshold} />
      {hasSaveFailed && (
        <Snackbar message={t('settings.saveFailed')} onDismiss={dismissSaveFailure} />
      )}
    </Screen>
  );
}
