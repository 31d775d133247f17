import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/lib/theme';

const TITLE_WIDTHS = ['w-1/2', 'w-1/3', 'w-3/5', 'w-2/5', 'w-1/2'];

/** The placeholder of a grouped list. `leadingClassName` sizes a block at the start of each row. */
export function SkeletonRows({ leadingClassName }: { leadingClassName?: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <ListGroup>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <View key={index} style={tw`min-h-18 flex-row items-center gap-3 px-4 py-3`}>
          {leadingClassName && <SkeletonBlock style={tw`${leadingClassName}`} />}
          <View style={tw`flex-1 gap-3`}>
            <SkeletonBlock style={tw`h-3.5 ${titleWidth}`} />
            <SkeletonBlock style={tw`h-2`} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
