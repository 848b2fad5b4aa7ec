import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { clearLastChanceOffer } from '../stores/lastChanceOffer';
import { clearSaveQueue } from '../stores/saveQueue';
import { useSessionStore } from '../stores/session';
import { withTimeout } from '../utils/withTimeout';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';
import type { Schemas } from './types';

const REVOCATION_TIMEOUT_MS = 3000;

/** Asks the server to revoke the session. A failure must not keep anyone signed in on the phone. */
async function revokeSession(api: ApiClient) {
  await withTimeout(api.POST('/auth/sign-out'), REVOCATION_TIMEOUT_MS).catch(() => undefined);
}

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => readData(api.POST('/auth/request', { body: { email } })),
  });
}

export function useVerifyCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['CodeVerification']) => readData(api.POST('/auth/verify', { body })),
    onSuccess: (session) => useSessionStore.getState().setSession(session),
  });
}

/** Signs in with the token of a one-time link, replacing any current session. */
export function useVerifyLink() {
  const api = useApi();
  return useMutation({
    mutationFn: (token: string) => readData(api.POST('/auth/verify-link', { body: { token } })),
    async onSuccess(session) {
      if (useSessionStore.getState().user) await revokeSession(api);
      useSessionStore.getState().setSession(session);
    },
  });
}

/** Never fails. The member's queued changes stay on the phone for their next sign-in. */
export function useSignOut() {
  const api = useApi();
  return useMutation({
    mutationFn: () => revokeSession(api),
    onSuccess: () => useSessionStore.getState().clearSession(),
  });
}

/** Deletes the account, then everything that the phone holds for `userId`. */
export function useDeleteAccount(userId: string) {
  const api = useApi();
  const { storage, crashReporter } = useServices();
  return useMutation({
    mutationFn: () => readData(api.DELETE('/me')),
    async onSuccess() {
      // Ending the session removes the token, the profile and the saved events.
      useSessionStore.getState().clearSession();
      await Promise.all([
        clearSaveQueue(storage, userId),
        clearLastChanceOffer(storage, userId),
      ]).catch(crashReporter.reportError);
    },
  });
}
