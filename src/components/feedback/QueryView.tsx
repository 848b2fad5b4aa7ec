import type { ReactNode } from 'react';

import { hasStatus, isOfflineError } from '../../api/errors';
import { useIsOnline } from '../../stores/connectivity';
import { ScrollPage } from '../layout/ScrollPage';

import { ErrorState, NotDownloadedState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** The fields of a TanStack Query result that decide which state shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Returns the query's data, unless the server has since withdrawn it or the right to see it. */
export function getVisibleData<Data>({
  data,
  error,
}: Omit<QueryState<Data>, 'refetch'>): Data | undefined {
  return hasStatus(error, 403) || hasStatus(error, 404) ? undefined : data;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** The error, offline or loading state of a query without data. It has no margins of its own. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  const { error } = query;
  if (!isOnline && (!error || isOfflineError(error))) return <NotDownloadedState />;
  return error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : skeleton;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Fills a screen with the query's content or, without data, with its `QueryFallback`. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <ScrollPage>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollPage>
  );
}
