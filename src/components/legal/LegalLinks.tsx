import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextLink } from '@/components/ui/TextLink';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function LegalLinks(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={tw`-my-2 flex-row flex-wrap justify-center gap-x-7`}>
      {(['terms', 'privacy'] as const).map((page) => (
        <TextLink
          key={page}
          variant="caption"
          label={t(`auth.legal.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}
