import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type AddressParams, go, sameParams, type Screens, useAddress } from './address';
import { useLayout } from './layout';

export interface Selection {
  selected: string | undefined;
  select(key: string): void;
  close(): void;
}

/** The parameters that open a page inside a detail, such as its form. */
const STEPS = ['refund', 'receipt', 'term', 'edit'] as const;
const NO_STEP: AddressParams = Object.fromEntries(STEPS.map((step) => [step, undefined]));

/** The same list, with nothing chosen. */
export function withoutSelection(params: AddressParams | undefined): AddressParams {
  return { ...params, ...NO_STEP, id: undefined, date: undefined };
}

type Visit = { key: string; params?: AddressParams };

/**
 * Setting the parameter is a move that Back undoes; changing it is not. With `returns`, closing goes back to wherever
 * a link to it was followed from.
 */
function useParameter(name: string, returns = false): Selection {
  const navigation = useNavigation<NavigationProp<Screens>>();
  const route = useRoute<RouteProp<Screens>>();
  const [params, change] = useAddress();
  const selected = params[name];
  return {
    selected,
    select(key) {
      const changes = { ...NO_STEP, [name]: key };
      if (selected) change(changes);
      else go(route.name, { ...params, ...changes });
    },
    close() {
      const earlier = (navigation.getState().history ?? []).slice(0, -1) as Visit[];
      const lastHere = earlier.findLast(({ key }) => key === route.key);
      const wasAs = (shown: AddressParams): boolean => !!lastHere && sameParams(lastHere.params, shown);
      const cameFromThere = lastHere === earlier.at(-1) && wasAs({ ...params, [name]: undefined });
      // The menu opens a screen as it was left, which is not a link to what is chosen there.
      const cameByLink = earlier.length > 0 && !wasAs(params);
      if (cameFromThere || (returns && cameByLink)) navigation.goBack();
      else change({ [name]: undefined });
    },
  };
}

export function useStep(name: (typeof STEPS)[number]): Selection {
  return useParameter(name);
}

export function useOpenStep(): (typeof STEPS)[number] | undefined {
  const [params] = useAddress();
  return STEPS.find((each) => params[each]);
}

/** The chosen row of a list. A step inside its detail closes first, and is not carried over to another row. */
export function useSelection(name: 'id' | 'date' = 'id'): Selection {
  const step = useOpenStep();
  const coversList = !useLayout().split;
  const { close } = useParameter(step ?? name, coversList && !step);
  return { ...useParameter(name), close };
}
