import { radii, sizes, spacing } from '../../styles/theme';
import { QueryFallback, type QueryState } from '../feedback/QueryView';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';

import { AppBar } from './AppBar';
import { Screen } from './Screen';
import { ScrollPage } from './ScrollPage';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={sizes.cover / 2} radius={radii.card} />
    <SkeletonBlock width="35%" height={spacing.xl} />
    <SkeletonBlock width="80%" height={spacing.xxl} />
    <SkeletonBlock height={sizes.cover} radius={radii.card} />
    <SkeletonBlock />
    <SkeletonBlock width="60%" />
  </Skeleton>
);

/** Stands in for a detail screen whose query has no data: loading, failed or not downloaded. */
export function DetailFallback({ title, query }: { title: string; query: QueryState<unknown> }) {
  return (
    <Screen header={<AppBar title={title} />}>
      <ScrollPage>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollPage>
    </Screen>
  );
}
