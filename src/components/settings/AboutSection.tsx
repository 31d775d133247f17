import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mark } from '@/components/mascots/Mark';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const LEGAL_PAGES = [
  { page: 'terms', icon: 'document-text' },
  { page: 'privacy', icon: 'shield-half' },
] as const;

export function AboutSection(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <>
      <ListGroup title={t('settings.about.title')}>
        {LEGAL_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            tone="neutral"
            title={t(`auth.legal.${page}`)}
            isExternal
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListGroup>
      <View style={tw`flex-row items-center justify-center gap-2 pt-1`}>
        <Mark size={20} />
        <AppText variant="caption" weight="bold" color="textSecondary" language="en">
          Santaku {Constants.expoConfig?.version}
        </AppText>
      </View>
    </>
  );
}
