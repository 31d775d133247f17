import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useTheme } from '@/lib/theme';

export interface TitledMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function TitledMessage({ illustration, title, message }: TitledMessageProps): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={tw`-mx-1 gap-2`}>
      <View style={tw`mx-1 mb-1 items-center`}>{illustration}</View>
      <AppText
        role="heading"
        variant="title2"
        style={[tw`text-center`, !isNarrow && tw`text-[22px] leading-[30px]`]}
      >
        {title}
      </AppText>
      <AppText
        variant={isNarrow ? 'label' : 'body'}
        weight="regular"
        color="textSecondary"
        style={tw`text-center`}
      >
        {message}
      </AppText>
    </View>
  );
}
