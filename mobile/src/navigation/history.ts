import type { NavigationAction, ParamListBase, Router, TabNavigationState } from '@react-navigation/native';
import { type AddressParams, definedParams, noteLink, sameParams } from '@/lib/address';
import { useLastViews } from '@/lib/last-views';

type State = TabNavigationState<ParamListBase>;

/** A screen that the address says nothing about starts with the period and branch that were last chosen there. */
function withLastFilters(state: State): State {
  const routes = state.routes.map((route) =>
    sameParams(route.params as AddressParams, {})
      ? { ...route, params: definedParams(useLastViews.getState()[route.name]?.filters) }
      : route,
  );
  return { ...state, routes };
}

/** Tabs forget a move within one tab. This makes it a step, so that Back closes a detail before it leaves the list. */
function withStep(next: State, left: State['routes'][number]): State {
  const step = { type: 'route', key: left.key, params: left.params } as const;
  return { ...next, history: [...next.history.slice(0, -1), step, ...next.history.slice(-1)] };
}

/** What the app adds to the tabs' own router. */
export function withPlaces<Action extends NavigationAction>(
  tabs: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getInitialState: (options) => withLastFilters(tabs.getInitialState(options)),
    getRehydratedState: (state, options) =>
      state.stale === false ? state : withLastFilters(tabs.getRehydratedState(state, options)),
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || next?.stale !== false) return next;
      const before = state.routes[next.index];
      const [was, is] = [before?.params, next.routes[next.index]?.params] as (AddressParams | undefined)[];
      if (!before || sameParams(was, is)) return next;
      noteLink(before.key, definedParams(was), is);
      return next.index === state.index ? withStep(next, before) : next;
    },
  };
}
