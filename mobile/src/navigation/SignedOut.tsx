import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { Container } from './Container';
import { preloadDashboard } from './preload';
import { SIGNED_OUT_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export function SignedOut(): ReactElement {
  useEffect(preloadDashboard, []);
  return (
    <Container screens={SIGNED_OUT_SCREENS}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SIGNED_OUT_SCREENS).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </Container>
  );
}
