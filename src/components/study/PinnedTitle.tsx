import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LargeTitle } from '@/components/ui/LargeTitle';
import { useTheme } from '@/lib/theme';

/** A tab's title while the tab has no scrolling content to carry it. */
export function PinnedTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`px-5`}>
      <LargeTitle title={title} />
    </View>
  );
}
