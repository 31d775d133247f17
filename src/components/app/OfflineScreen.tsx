import { useState, type ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useCheckConnection } from '@/hooks/useIsOnline';
import { useUnsentAnswerCount } from '@/hooks/useOutbox';

export function OfflineScreen({ onConnected }: { onConnected: () => void }): ReactElement {
  const checkConnection = useCheckConnection();
  const unsentAnswerCount = useUnsentAnswerCount();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryConnection(): Promise<void> {
    setIsRetrying(true);
    const isOnline = await checkConnection();
    setIsRetrying(false);
    if (isOnline) {
      onConnected();
    }
  }

  return (
    <Screen>
      <ErrorState
        kind="offline"
        onRetry={retryConnection}
        isRetrying={isRetrying}
        unsentAnswerCount={unsentAnswerCount}
      />
    </Screen>
  );
}
