import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type AddressParams, go, sameParams, type Screens, useAddress } from './address';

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

/** Setting the parameter is a move that Back undoes; changing it is not. */
function useParameter(name: string): Selection {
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
      const before = navigation.getState().history?.at(-2) as
        { key: string; params?: AddressParams } | undefined;
      const cameFromThere =
        before?.key === route.key && sameParams(before.params, { ...params, [name]: undefined });
      if (cameFromThere) navigation.goBack();
      else change({ [name]: undefined });
    },
  };
}

export function useStep(name: (typeof STEPS)[number]): Selection {
  return useParameter(name);
}

/** The chosen row of a list. A step inside its detail closes first, and is not carried over to another row. */
export function useSelection(name: 'id' | 'date' = 'id'): Selection {
  const [params] = useAddress();
  const { close } = useParameter(STEPS.find((step) => params[step]) ?? name);
  return { ...useParameter(name), close };
}
