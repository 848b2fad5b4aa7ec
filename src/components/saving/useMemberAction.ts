import { useNavigation } from '@react-navigation/native';

import { usePendingActionStore, type MemberAction } from '../../stores/pendingAction';
import { useSessionStore } from '../../stores/session';

/**
 * Returns a function that runs a member's action at once and returns its result. For a guest it
 * opens Sign in, and the action runs once if that succeeds.
 */
export function useMemberAction() {
  const navigation = useNavigation();
  return function runMemberAction(action: MemberAction): unknown {
    if (useSessionStore.getState().user) return action.run();
    usePendingActionStore.setState({ action });
    navigation.navigate('SignIn');
    return undefined;
  };
}
