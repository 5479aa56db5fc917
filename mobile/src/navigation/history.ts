import type { NavigationAction, ParamListBase, Router, TabNavigationState } from '@react-navigation/native';
import { type AddressParams, sameParams } from '@/lib/address';

type State = TabNavigationState<ParamListBase>;

/** Tabs forget a move within one tab. This makes it a step, so that Back closes a detail before it leaves the list. */
export function withStepsInsideTabs<Action extends NavigationAction>(
  tabs: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      const left = state.routes[state.index];
      if (action.type !== 'NAVIGATE' || next?.stale !== false || next.index !== state.index || !left)
        return next;
      if (sameParams(left.params as AddressParams, next.routes[next.index]?.params as AddressParams))
        return next;
      const step = { type: 'route', key: left.key, params: left.params } as const;
      return { ...next, history: [...next.history.slice(0, -1), step, ...next.history.slice(-1)] };
    },
  };
}
