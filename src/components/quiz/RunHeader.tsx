import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface RunHeaderProps {
  onClose: () => void;
  /** Usually a RunProgress. */
  children: ReactNode;
}

export function RunHeader({ onClose, children }: RunHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-2 py-2 pl-4 pr-5`}>
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
      {children}
    </View>
  );
}
