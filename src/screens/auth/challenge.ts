import { create } from 'zustand';

import { useRequestCode } from '../../api/auth';
import { useServices } from '../../services/ServicesContext';

export interface Challenge {
  challengeId: string;
  email: string;
  /** The epoch milliseconds from which the server will send this address another code. */
  resendAt: number;
}

/** Outlives Sign in, so that a guest who leaves and returns can use the code already sent. */
export const useChallengeStore = create<{ challenge?: Challenge }>(() => ({}));

/** Returns a function that emails a code, unless the last one to `email` is too recent to replace. */
export function useStartChallenge() {
  const { clock } = useServices();
  const { mutateAsync: requestCode } = useRequestCode();
  return async function startChallenge(email: string) {
    const { challenge } = useChallengeStore.getState();
    if (challenge?.email === email && clock.now().getTime() < challenge.resendAt) return;
    const { challengeId, resendAfterSeconds } = await requestCode(email);
    const resendAt = clock.now().getTime() + resendAfterSeconds * 1000;
    useChallengeStore.setState({ challenge: { challengeId, email, resendAt } });
  };
}
