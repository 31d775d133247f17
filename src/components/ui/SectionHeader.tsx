import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/lib/theme';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, style }: SectionHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[tw`mt-2 flex-row flex-wrap items-center justify-between gap-x-3`, style]}>
      <AppText role="heading" variant="title2">
        {title}
      </AppText>
      {detail && (
        <AppText variant="note" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
