import { LeagueSpartan_400Regular } from '@expo-google-fonts/league-spartan/400Regular';
import { LeagueSpartan_500Medium } from '@expo-google-fonts/league-spartan/500Medium';
import { LeagueSpartan_600SemiBold } from '@expo-google-fonts/league-spartan/600SemiBold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/feedback/ToastHost';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { startSessions } from '@/domain/accounts/start';
import { activity } from '@/lib/activity';
import { OfflineCache } from '@/lib/api/OfflineCache';
import { watchConnection } from '@/lib/connection';
import { UserContext, useSession } from '@/lib/session';
import { SignedIn } from '@/navigation/SignedIn';
import { SignedOut } from '@/navigation/SignedOut';

void preventAutoHideAsync();
watchConnection();
startSessions();

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    LeagueSpartan_400Regular,
    LeagueSpartan_500Medium,
    LeagueSpartan_600SemiBold,
  });
  const { restored, user } = useSession();
  const ready = restored && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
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
        <ToastHost />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
