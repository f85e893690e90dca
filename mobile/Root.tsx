import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CrashBoundary } from '@/components/CrashBoundary';
import { KitProvider } from '@/components/ui/KitProvider';
import { navigationTheme } from '@/constants/navigationTheme';
import { AppProvider } from '@/contexts/AppContext';
import type { App } from '@/stores/createApp';

const routes = require.context('./app', true, /\.tsx$/);

function Themed({ children }: PropsWithChildren) {
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}

/** The whole app. Each entry point hands it the outside world, and as children any dialogs of its own. */
export function Root({ app, children }: PropsWithChildren<{ app: App }>): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Onest_400Regular, Onest_500Medium, Onest_600SemiBold, ...Ionicons.font });
  const account = useStore(app.session, (session) => session.account);
  const ready = account !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppProvider app={app}>
      <StatusBar style="dark" />
      <CrashBoundary onCrash={app.device.reportCrash}>
        <KitProvider dialogScope={account}>
          <ExpoRoot context={routes} wrapper={Themed} />
          {children}
        </KitProvider>
      </CrashBoundary>
    </AppProvider>
  );
}
