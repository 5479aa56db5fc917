import { create } from 'zustand';

/** The requests that wait for the password to be entered again. One sheet answers them all. */
export const usePasswordRequests = create<((isEntered: boolean) => void)[]>(() => []);

export function askForPassword(): Promise<boolean> {
  return new Promise((answer) => usePasswordRequests.setState((waiting) => [...waiting, answer], true));
}

export function answerPasswordRequests(isEntered: boolean): void {
  for (const answer of usePasswordRequests.getState()) answer(isEntered);
  usePasswordRequests.setState([], true);
}
