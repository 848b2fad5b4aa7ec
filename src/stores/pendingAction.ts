import { create } from 'zustand';

import type { Event } from '../api/types';

import { useSessionStore } from './session';

/** An action that only a member may take. */
export interface MemberAction {
  type: 'save' | 'share' | 'calendar';
  event: Event;
  /** Handles its own failures. It may run after its component has unmounted. */
  run: () => unknown;
}

/** Holds a guest's action while Sign in is open. */
export const usePendingActionStore = create<{ action?: MemberAction }>(() => ({}));

/** Runs the pending action if sign-in succeeded, and discards it either way. */
export function settlePendingAction() {
  const { action } = usePendingActionStore.getState();
  usePendingActionStore.setState({ action: undefined });
  if (useSessionStore.getState().user) {
    action?.run();
  }
}
