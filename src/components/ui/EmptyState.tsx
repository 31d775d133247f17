import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TitledMessage, type TitledMessageProps } from '@/components/ui/TitledMessage';
import { useTheme } from '@/lib/theme';

interface EmptyStateProps extends TitledMessageProps {
  /** The button, and any note above it, at the bottom of the screen. */
  children?: ReactNode;
}

/** Fills a Screen's content area, and scrolls if the text is large. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <ScreenScrollView>
      <View style={tw`grow justify-center py-4`}>
        <TitledMessage
          illustration={<View style={tw`mb-3`}>{illustration}</View>}
          title={title}
          message={message}
        />
      </View>
      {children}
    </ScreenScrollView>
  );
}
