import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTheme } from '@/lib/theme';

export function FieldError({ message }: { message: string }): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(message);
  return (
    <View style={tw`flex-row gap-1.5`}>
      <Icon name="alert-circle" size={18} color="dangerText" />
      <AppText role="alert" variant="note" weight="bold" color="dangerText" style={tw`flex-1`}>
        {message}
      </AppText>
    </View>
  );
}
