import {
  queryOptions,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useSessionStore } from '../stores/session';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';
import { getMemberKey } from './queryClient';
import { getSavedEventsKey } from './savedEvents';
import type { Schemas, User } from './types';

export type ProfileUpdate = Schemas['ProfileUpdate'];

const UPDATE_PROFILE_KEY = ['updateProfile'];

function getProfileKey(userId: string | undefined) {
  return [...getMemberKey(userId), 'profile'] as const;
}

/** Refreshes the session's user, whom another phone, an unsubscribe link or an operator may change. */
export function getProfileOptions(api: ApiClient, userId: string) {
  return queryOptions({
    queryKey: getProfileKey(userId),
    queryFn: async ({ signal }) => {
      const user = await readData(api.GET('/me', { signal }));
      if (!signal.aborted) useSessionStore.getState().setUser(user);
      return user;
    },
    // The session stores the user.
    meta: { persistence: 'none' },
  });
}

/** Refreshes the session's user when the calling component mounts. */
export function useProfileRefresh(userId: string) {
  useQuery({ ...getProfileOptions(useApi(), userId), refetchOnMount: 'always' });
}

/** Updates are sent one at a time, in order. */
export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: UPDATE_PROFILE_KEY,
    scope: { id: 'profile' },
    mutationFn: (body: ProfileUpdate) => readData(api.PATCH('/me', { body })),
    async onSuccess(user) {
      // A profile that is in flight may predate the update.
      await queryClient.cancelQueries({ queryKey: getProfileKey(user.id) });
      useSessionStore.getState().setUser(user);
      // The email switches change the reminder states.
      void queryClient.invalidateQueries({ queryKey: getSavedEventsKey(user.id) });
    },
  });
}

/** Returns `user` with the updates in flight applied, so that a switch moves at once. */
export function useOptimisticProfile(user: User): User {
  const updates = useMutationState({
    filters: { mutationKey: UPDATE_PROFILE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as ProfileUpdate,
  });
  return updates.reduce<User>((profile, update) => ({ ...profile, ...update }), user);
}
