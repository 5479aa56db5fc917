import type { User } from '@merchant-payments/core/api';
import { createContext, use } from 'react';
import { create } from 'zustand';

interface SessionState {
  /** False until the app knows whether someone is still signed in from before. */
  restored: boolean;
  user: User | null;
}

/** Written only by domain/accounts. */
export const useSession = create<SessionState>(() => ({ restored: false, user: null }));

export const UserContext = createContext<User | null>(null);

/** The signed-in user, for anything inside the signed-in app. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
