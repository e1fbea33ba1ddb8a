import { create } from 'zustand';

export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

export function startSession(token: string): void {
  useSessionStore.setState({ token });
}

export function endSession(): void {
  useSessionStore.setState({ token: null });
}

/** `listener` runs on sign-out and after a 401. Whatever keeps the user's data clears it there. */
export function addSessionEndListener(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) listener();
  });
}
