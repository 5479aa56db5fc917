import type { MenuKey } from '@merchant-payments/core';
import {
  createNavigationContainerRef,
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * What a screen's address holds. Anyone can type one, so every value is checked before use.
 * Screens give the same names the same meaning, so that one can link to another.
 */
export interface AddressParams {
  /** The chosen row: the last segment of the path. */
  id?: string;
  /** The chosen day of the daily summary, likewise. */
  date?: string;
  from?: string;
  to?: string;
  /** A branch id. Absent for all that the user may see. */
  scope?: string;
  method?: string;
  status?: string;
  q?: string;
  min?: string;
  max?: string;
  type?: string;
  [name: string]: string | undefined;
}

export type SignedOutScreen = 'sign-in' | 'forgot-password' | 'reset-password' | 'accept-invitation';
export type ScreenName = MenuKey | SignedOutScreen;
export type Screens = Record<ScreenName, AddressParams | undefined>;

export interface Address {
  screen: ScreenName;
  params?: AddressParams;
}

export const navigationRef = createNavigationContainerRef<Screens>();

/** An absent value would be written into the address as "undefined". */
export function definedParams(params: AddressParams = {}): AddressParams {
  return Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== undefined && value !== ''),
  );
}

export function sameParams(one: AddressParams = {}, other: AddressParams = {}): boolean {
  return Object.keys({ ...one, ...other }).every((name) => one[name] === other[name]);
}

/** Opens a screen with exactly these parameters, as a step that Back undoes. */
export function go(screen: ScreenName, params?: AddressParams): void {
  if (navigationRef.isReady()) navigationRef.navigate(screen, definedParams(params), { pop: true });
}

const NO_PARAMS: AddressParams = {};

/** This screen's parameters, and a way to change some of them in place. Undefined removes one. */
export function useAddress(): [params: AddressParams, change: (changes: AddressParams) => void] {
  const navigation = useNavigation<NavigationProp<Screens>>();
  const { key, params = NO_PARAMS } = useRoute<RouteProp<Screens>>();
  const change = (changes: AddressParams): void => {
    const latest = navigation.getState().routes.find((route) => route.key === key)?.params;
    navigation.replaceParams(definedParams({ ...latest, ...changes }));
  };
  return [params, change];
}
