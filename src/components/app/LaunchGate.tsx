import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { useNativeTheme } from '@/hooks/useNativeTheme';
import { FONT_ASSETS } from '@/lib/fonts';
import { useServices } from '@/services/context';
import { connectServices, restoreState } from '@/store/lifecycle';

import { OfflineScreen } from './OfflineScreen';

type LaunchStatus = 'loading' | 'offline' | 'ready';

/** Keeps the splash screen up until the fonts and stored state are loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [status, setStatus] = useState<LaunchStatus>('loading');
  // After a font error the system typeface is a usable fallback.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);
  useNativeTheme();

  useEffect(() => {
    const disconnectServices = connectServices(services);
    void Promise.all([services.connectivity.checkIsOnline(), restoreState(services)]).then(
      ([isOnline]) => setStatus(isOnline ? 'ready' : 'offline'),
    );
    return disconnectServices;
  }, [services]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return status === 'offline' ? <OfflineScreen onConnected={() => setStatus('ready')} /> : children;
}
