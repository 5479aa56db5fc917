import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '@/components/feedback/TapShield';
import { ToastHost } from '@/components/feedback/ToastHost';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { startSessions } from '@/domain/accounts/start';
import { activity } from '@/lib/activity';
import { OfflineCache } from '@/lib/api/OfflineCache';
import { reloadIfFilesAreGone } from '@/lib/app-files';
import { useHiddenInAppSwitcher } from '@/lib/app-switcher';
import { watchConnection } from '@/lib/connection';
import { UserContext, useSession } from '@/lib/session';
import { SignedIn } from '@/navigation/SignedIn';
import { SignedOut } from '@/navigation/SignedOut';

void preventAutoHideAsync();
reloadIfFilesAreGone();
watchConnection();
startSessions();

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    LeagueSpartan_400Regular: require('../assets/fonts/LeagueSpartan_400Regular.ttf'),
    LeagueSpartan_500Medium: require('../assets/fonts/LeagueSpartan_500Medium.ttf'),
    LeagueSpartan_600SemiBold: require('../assets/fonts/LeagueSpartan_600SemiBold.ttf'),
  });
  const { restored, user } = useSession();
  const ready = restored && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  useHiddenInAppSwitcher();
  if (!ready) return null;
  return (
    <SafeAreaProvider onTouchStart={activity.note}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        {user ? (
          <UserContext key={user.id} value={user}>
            <OfflineCache userId={user.id}>
              <SignedIn />
            </OfflineCache>
          </UserContext>
        ) : (
          <SignedOut />
        )}
        <TapShield />
        <ToastHost />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
