import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** "Couldn't load your routes" */
  errorTitle: string;
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders a skeleton, an error with Retry, or `children` with the loaded data. */
export function QueryState<Data>({
  query,
  errorTitle,
  skeletonHeights,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.isPending) return <Skeleton heights={skeletonHeights} />;
  if (query.isError) return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  return children(query.data);
}
