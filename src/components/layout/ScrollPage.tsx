import { ScrollView, type ScrollViewProps } from 'react-native';

import { PullToRefresh } from '../feedback/PullToRefresh';

import { usePageStyle } from './usePageStyle';

interface ScrollPageProps extends ScrollViewProps {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content, with the page margins. */
export function ScrollPage({ onRefresh, contentContainerStyle, ...props }: ScrollPageProps) {
  const pageStyle = usePageStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyle, contentContainerStyle]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
