import { menuKeysOf } from '@merchant-payments/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationTexts } from '@/constants/texts/navigation';
import { INNER_SCREENS, type InnerScreen } from '@/lib/address';
import { useLayout } from '@/lib/layout';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { TwoStepGate } from './account-steps';
import { AppBar } from './AppBar';
import { Background } from './Background';
import { Container } from './Container';
import { withPlaces } from './history';
import { KnownScope } from './KnownScope';
import { preloadScreens } from './preload';
import { SIGNED_IN_SCREENS } from './screens';
import { SideBar } from './SideBar';
import { TabBar } from './TabBar';
import { usePlaces } from './use-places';

const Tabs = createBottomTabNavigator();

export function SignedIn(): ReactElement {
  return (
    <TwoStepGate>
      <Screens />
    </TwoStepGate>
  );
}

/** One navigator at every width: only its bar changes, so that no screen is mounted anew. */
function Screens(): ReactElement | null {
  const t = useTexts(navigationTexts);
  const { role } = useUser();
  const { phone } = useLayout();
  const insets = useSafeAreaInsets();
  useEffect(preloadScreens, []);
  if (!usePlaces()) return null;
  return (
    <Container screens={SIGNED_IN_SCREENS}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        UNSTABLE_router={withPlaces}
        // A detached screen has no size, and its list would lose its place.
        detachInactiveScreens={false}
        layout={({ children, state }) => (
          <View style={[styles.frame, !phone && styles.beside]}>
            {phone ? <AppBar state={state} /> : <SideBar state={state} />}
            {children}
          </View>
        )}
        screenLayout={({ children }) => (
          <View role="main" style={styles.frame}>
            <KnownScope />
            {children}
          </View>
        )}
        // With tabBarPosition instead, React moves the screens in the page, which resets their scrolling.
        tabBar={({ state }) => phone && <TabBar state={state} />}
        screenOptions={{
          headerShown: false,
          sceneStyle: !phone && {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          },
        }}
      >
        {[...menuKeysOf(role), ...(Object.keys(INNER_SCREENS) as InnerScreen[])].map((key) => (
          <Tabs.Screen
            key={key}
            name={key}
            component={SIGNED_IN_SCREENS[key].component}
            options={{ title: t.screens[key] }}
          />
        ))}
      </Tabs.Navigator>
      <Background />
    </Container>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.ground },
  beside: { flexDirection: 'row' },
});
