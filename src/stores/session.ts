import { create } from 'zustand';

import type { Session, User } from '../api/types';
import type { Services } from '../services/types';
import { createSerialQueue } from '../utils/createSerialQueue';

export const SESSION_KEY = 'session';

interface SessionState {
  /** `token` and `user` are both null for a guest. */
  token: string | null;
  user: User | null;
  /** True from a 401 until the next sign-in. */
  isExpired: boolean;
  setSession(session: Session): void;
  setToken(token: string): void;
  setUser(user: User): void;
  clearSession(): void;
  /** Clears a session that the server no longer accepts. */
  expireSession(): void;
}

export const useSessionStore = create<SessionState>((set) => ({
  token: null,
  user: null,
  isExpired: false,
  setSession: ({ token, user }) => set({ token, user, isExpired: false }),
  setToken: (token) => set({ token }),
  // A profile that arrives after its member signed out is ignored.
  setUser: (user) => set((state) => (state.user?.id === user.id ? { user } : state)),
  clearSession: () => set({ token: null, user: null }),
  expireSession: () => set({ token: null, user: null, isExpired: true }),
}));

type SessionServices = Pick<Services, 'secureStorage' | 'crashReporter'>;

/** Loads the stored session. An unreadable one leaves the user a guest. */
export async function restoreSession({ secureStorage, crashReporter }: SessionServices) {
  try {
    const storedSession = await secureStorage.getItem(SESSION_KEY);
    if (storedSession) {
      useSessionStore.getState().setSession(JSON.parse(storedSession) as Session);
    }
  } catch (error) {
    crashReporter.reportError(error);
  }
}

/** Writes each change of session to secure storage. Returns the unsubscribe function. */
export function persistSession({ secureStorage, crashReporter }: SessionServices): () => void {
  // Writes are serial so that a slow one cannot complete after a sign-out.
  const enqueueWrite = createSerialQueue();
  return useSessionStore.subscribe(({ token, user }) => {
    enqueueWrite(() =>
      token
        ? secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, user }))
        : secureStorage.removeItem(SESSION_KEY),
    ).catch(crashReporter.reportError);
  });
}
