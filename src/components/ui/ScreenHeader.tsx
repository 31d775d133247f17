import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface ScreenHeaderProps {
  title?: string;
  onBack: () => void;
}

export function ScreenHeader({ title, onBack }: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-3 px-5 py-2`}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      {title && (
        <AppText role="heading" variant="title2" maxFontSizeMultiplier={1.3} style={tw`flex-1`}>
          {title}
        </AppText>
      )}
    </View>
  );
}
