import { useEffect, useEffectEvent, type ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useTheme } from '@/lib/theme';
import { CARD_SHADOW, DURATIONS_MS } from '@/lib/themeTokens';

const VISIBLE_DURATION_MS = 6000;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called after the timeout. A new `key` restarts the timeout. */
  onDismiss: () => void;
}

/** Floats at the bottom of a Screen's content, above the footer, tab bar or home indicator. */
export function Snackbar({ message, action, onDismiss }: SnackbarProps): ReactElement {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const dismiss = useEffectEvent(onDismiss);
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(() => dismiss(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(DURATIONS_MS.selection)}
      style={[
        tw`absolute inset-x-5 min-h-13 flex-row items-center gap-3 rounded-tile bg-textPrimary px-4`,
        { bottom: bottomInset, boxShadow: CARD_SHADOW },
      ]}
    >
      <AppText variant="label" color="background" style={tw`flex-1 py-3`}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={tw`items-center justify-center`}>
          <AppText variant="label" color="primarySubtle" style={tw`underline`}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}
