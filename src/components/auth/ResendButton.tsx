import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { formatMinutesAndSeconds } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';

const TICK_INTERVAL_MS = 250;

interface ResendButtonProps {
  /** Epoch ms. The wall clock keeps running while the learner is in the mail app. */
  availableAt: number;
  isPending: boolean;
  onPress: () => void;
}

export function ResendButton({ availableAt, isPending, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(availableAt);
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? t('auth.code.resendIn', { time: formatMinutesAndSeconds(remainingSeconds) })
          : t('auth.code.resend')
      }
      isDisabled={isWaiting}
      isPending={isPending}
      onPress={onPress}
    />
  );
}

function getRemainingSeconds(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

function useRemainingSeconds(deadline: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(deadline));
  useEffect(() => {
    const intervalId = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(deadline)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [deadline]);
  return remainingSeconds;
}
