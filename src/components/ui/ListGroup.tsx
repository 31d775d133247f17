import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCell } from '@/components/ui/ListCell';
import { useTheme } from '@/lib/theme';

interface ListGroupProps {
  title?: string;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {title && (
        <AppText role="heading" variant="label" color="textSecondary" style={tw`mb-2 ml-1 mt-1`}>
          {title}
        </AppText>
      )}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}
