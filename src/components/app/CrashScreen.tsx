import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState kind="unknown" onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}
