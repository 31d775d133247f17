import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/lib/theme';

export interface TitledMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function TitledMessage({ illustration, title, message }: TitledMessageProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <View style={tw`mb-1 items-center`}>{illustration}</View>
      <AppText role="heading" variant="title2" style={tw`text-center text-[22px] leading-[30px]`}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={tw`text-center`}>
        {message}
      </AppText>
    </View>
  );
}
