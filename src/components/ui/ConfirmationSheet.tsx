import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { TitledMessage, type TitledMessageProps } from '@/components/ui/TitledMessage';
import { useTheme } from '@/lib/theme';

interface SheetAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isPending?: boolean;
}

interface ConfirmationSheetProps extends TitledMessageProps {
  isOpen: boolean;
  onClose: () => void;
  primaryAction: SheetAction;
  secondaryAction: SheetAction;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  primaryAction,
  secondaryAction,
  children,
  ...messageProps
}: ConfirmationSheetProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={messageProps.title} isHeaderHidden>
      <TitledMessage {...messageProps} />
      {children}
      <View style={tw`mt-1 gap-2.5`}>
        <Button {...primaryAction} />
        <Button variant="secondary" {...secondaryAction} />
      </View>
    </Sheet>
  );
}
