import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/app/CrashScreen';
import { LaunchGate } from '@/components/app/LaunchGate';
import { SessionProvider } from '@/components/app/SessionProvider';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { LocaleProvider } from '@/lib/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <LocaleProvider>
            <LaunchGate>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={services.reportError}>
                <SessionProvider>
                  <SheetProvider>
                    <RootNavigator />
                  </SheetProvider>
                </SessionProvider>
              </ErrorBoundary>
            </LaunchGate>
          </LocaleProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
