import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { OverlayHost } from '@/components';
import { ToastHost } from '@/components/feedback/ToastHost';
import { navigationRef } from '@/lib/address';
import { queryClient } from '@/lib/api/query-client';
import { UserContext, useSession } from '@/lib/session';
import { ADMIN } from './canned';

const Stack = createNativeStackNavigator();

// Tests often share a busy machine. None of them asserts a duration.
configure({ asyncUtilTimeout: 30_000 });

afterEach(() => queryClient.clear());

/** One screen as the app mounts it, as a phone's code. Pass `user: null` for a signed-out one. */
export function renderScreen(Screen, { name = 'dashboard', params, user = ADMIN } = {}) {
  useSession.setState({ restored: true, user });
  return render(
    <UserContext value={user}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef}>
          <OverlayHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={name} component={Screen} initialParams={params} />
            </Stack.Navigator>
          </OverlayHost>
          <ToastHost />
        </NavigationContainer>
      </QueryClientProvider>
    </UserContext>,
  );
}
