import { DefaultTheme, getPathFromState, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { OverlayHost } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { host } from '@/domain/accounts/host';
import { navigationRef } from '@/lib/address';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import type { ScreenEntry } from './lazy-screen';

interface Props {
  screens: Record<string, ScreenEntry>;
  children: ReactNode;
}

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.ground, primary: colors.green },
};

/** The library leaves a slash where an optional segment is absent, as in /payouts/?status=held. */
const pathOf: typeof getPathFromState = (...route) =>
  getPathFromState(...route).replace(/^([^?]+)\/(\?|$)/, '$1$2');

/** Ties a navigator's screens to their addresses, and names the page for the browser. */
export function Container({ screens, children }: Props): ReactElement {
  const { appName } = useTexts(commonTexts);
  const language = useLanguage();
  const linking = useMemo(() => {
    const paths = Object.entries(screens).map(([name, { path }]) => [name, path]);
    return {
      prefixes: ['merchant-payments://'],
      config: { screens: Object.fromEntries(paths) },
      getPathFromState: pathOf,
      // By default a phone would open the link that launched it again for every user who signs in.
      getInitialURL: host.address,
    };
  }, [screens]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${appName}` : appName) }}
    >
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
