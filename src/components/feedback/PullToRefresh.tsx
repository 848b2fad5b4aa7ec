import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../stores/connectivity';
import { useTheme } from '../../styles/theme';
import { usePendingPress } from '../controls/usePendingPress';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins for the user's pull only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isPending, handlePress } = usePendingPress(onRefresh);
  // On Android the scroll view passes itself and its style through `props`.
  return (
    <RefreshControl
      // An offline refetch stays paused until the connection returns.
      refreshing={isPending && isOnline}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
