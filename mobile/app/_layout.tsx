import '@/lib/platform/browserExits';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ScreenStack } from '@/components/kit/navigation/ScreenStack';
import { useDeviceSettled } from '@/components/kit/sync/DeviceGate';
import { AppFrame } from '@/components/ui/AppFrame';
import { fontFiles } from '@/constants/fontFiles';
import { queryClient } from '@/lib/api/queryClient';

export { CrashScreen as ErrorBoundary } from '@/components/kit/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const settled = useDeviceSettled();
  const [ready, setReady] = useState(false);
  if (!ready && settled && (fontsLoaded || fontError !== null)) setReady(true);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <AppFrame>
        <ScreenStack />
      </AppFrame>
    </QueryClientProvider>
  );
}
