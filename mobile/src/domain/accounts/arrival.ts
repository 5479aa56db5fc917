import { StackActions } from '@react-navigation/native';
import { create } from 'zustand';
import { navigationRef } from '@/lib/address';

interface Arrival {
  /** Why Sign-in is showing, where that needs saying. */
  reason?: 'idle' | 'ended' | 'password_set';
  /** Carried between the signed-out screens, and never through the address. */
  email?: string;
}

export const useArrival = create<Arrival>(() => ({}));

export function setArrival(arrival: Arrival): void {
  useArrival.setState(arrival, true);
}

/** Back to the Sign-in that was left, with the address that it had. From a link there is none, and the link is dropped. */
export function showSignIn(): void {
  if (navigationRef.getRootState()?.routes[0]?.name === 'sign-in')
    navigationRef.dispatch(StackActions.popToTop());
  else navigationRef.reset({ routes: [{ name: 'sign-in', path: '/' }] });
}
