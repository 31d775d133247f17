import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a grouped card, so that a virtualized list can draw the card row by row. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style('overflow-hidden border border-border bg-surface', {
        'rounded-t-card': isFirst,
        'border-t-0': !isFirst,
        'rounded-b-card': isLast,
      })}
    >
      {children}
    </View>
  );
}
