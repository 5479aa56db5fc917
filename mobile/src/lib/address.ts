import type { MenuKey } from '@merchant-payments/core';
import {
  createNavigationContainerRef,
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useOnline } from './connection';
import { noteView, useLastViews } from './last-views';
import { nameOfPeriod } from './periods';
import { today, useToday } from './today';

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
  /** In place of `from` and `to`, a period that moves with the calendar. Read any of them with `periodIn`. */
  period?: string;
  /** Never written to the address. Offline, periods count from the day of the screen's last reply. */
  countedFrom?: string;
  /** A branch id. Absent for all that the user may see. */
  scope?: string;
  method?: string;
  status?: string;
  q?: string;
  min?: string;
  max?: string;
  type?: string;
  /** Another list of the same screen. It is not a filter. */
  view?: string;
  [name: string]: string | undefined;
}

export type SignedOutScreen = 'sign-in' | 'forgot-password' | 'reset-password' | 'accept-invitation';

/** Screens that have no item in the menu, each with the item that leads to it. */
export const INNER_SCREENS = { chargebacks: 'refunds' } as const satisfies Record<string, MenuKey>;
export type InnerScreen = keyof typeof INNER_SCREENS;

export type ScreenName = MenuKey | InnerScreen | SignedOutScreen;
export type Screens = Record<ScreenName, AddressParams | undefined>;

export interface Address {
  screen: ScreenName;
  params?: AddressParams;
}

export const navigationRef = createNavigationContainerRef<Screens>();

export const NO_PERIOD: AddressParams = { period: undefined, from: undefined, to: undefined };

/** Days that read "Today" or "7 days" are kept by that name, so that they still take in new payments after midnight. */
function periodParams({ period, from, to }: AddressParams): AddressParams {
  if (!from && !to) return { period };
  const name = to === today() ? nameOfPeriod({ from, to }, to, period) : undefined;
  return name ? { ...NO_PERIOD, period: name } : { period: undefined };
}

/** The parameters as an address holds them. An absent value would be written into it as "undefined". */
export function definedParams(params: AddressParams = {}): AddressParams {
  const written = { ...params, ...periodParams(params), countedFrom: undefined };
  return Object.fromEntries(
    Object.entries(written).filter(([, value]) => value !== undefined && value !== ''),
  );
}

export function sameParams(one: AddressParams = {}, other: AddressParams = {}): boolean {
  const [first, second] = [definedParams(one), definedParams(other)];
  return Object.keys({ ...first, ...second }).every((name) => first[name] === second[name]);
}

/** Opens a screen with exactly these parameters, as a step that Back undoes. */
export function go(screen: ScreenName, params?: AddressParams): void {
  if (navigationRef.isReady()) navigationRef.navigate(screen, definedParams(params), { pop: true });
}

const NO_PARAMS: AddressParams = {};

/** By route, the filters that a link set, and that the user has not touched since. */
const linkedFilters = new Map<string, string[]>();

export function noteLink(routeKey: string, before: AddressParams = {}, after: AddressParams = {}): void {
  const isLinked = (name: string): boolean =>
    after[name] !== before[name] || !!linkedFilters.get(routeKey)?.includes(name);
  const filters = Object.keys(after).filter((name) => !['id', 'date', 'q', 'view'].includes(name));
  linkedFilters.set(routeKey, filters.filter(isLinked));
}

/** A new search is not narrowed by filters that the user never chose. */
function withoutLinkedFilters(routeKey: string, params: AddressParams): AddressParams {
  const linked = linkedFilters.get(routeKey) ?? [];
  return Object.fromEntries(Object.entries(params).filter(([name]) => !linked.includes(name)));
}

function noteChoice({ key, name }: RouteProp<Screens>, changed: string[], next: AddressParams): void {
  linkedFilters.set(key, linkedFilters.get(key)?.filter((filter) => !changed.includes(filter)) ?? []);
  const lasting = changed.filter((filter) => filter === 'scope' || filter in NO_PERIOD);
  if (lasting.length === 0) return;
  // A period that is chosen offline still counts from today.
  if (changed.includes('period')) noteView(name, { loadedOn: today() });
  const chosen = Object.fromEntries(lasting.map((filter) => [filter, next[filter]]));
  noteView(name, { filters: { ...useLastViews.getState()[name]?.filters, ...chosen } });
}

/** This screen's parameters, and a way to change some of them in place. Undefined removes one. */
export function useAddress(): [params: AddressParams, change: (changes: AddressParams) => void] {
  const navigation = useNavigation<NavigationProp<Screens>>();
  const route = useRoute<RouteProp<Screens>>();
  const { key, name, params = NO_PARAMS } = route;
  const day = useToday();
  const loadedOn = useLastViews((views) => views[name]?.loadedOn) ?? day;
  const countedFrom = useOnline() ? day : loadedOn;

  const change = (given: AddressParams): void => {
    const latest = navigation.getState().routes.find((each) => each.key === key)?.params ?? NO_PARAMS;
    const changes = Object.keys(NO_PERIOD).some((part) => part in given) ? { ...NO_PERIOD, ...given } : given;
    const kept = changes.q && !latest.q ? withoutLinkedFilters(key, latest) : latest;
    const next = definedParams({ ...kept, ...changes });
    noteChoice(route, Object.keys(changes), next);
    navigation.replaceParams(next);
  };
  return [useMemo(() => ({ ...params, countedFrom }), [params, countedFrom]), change];
}
