import type { ReactNode } from 'react';

import { ErrorState, type ErrorStateProps } from './error-state';
import { Skeleton } from './skeleton';

/** The part of a TanStack Query result that the placeholders read. */
export interface QueryStatus {
  error: unknown;
  isError: boolean;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton?: ReactNode;
  errorVariant?: ErrorStateProps['variant'];
}

/** Rendered while `query` has no data: its error with a retry, or a skeleton. */
export function QueryPlaceholder({ query, skeleton, errorVariant }: QueryPlaceholderProps) {
  if (query.isError || query.isPaused) {
    return (
      <ErrorState variant={errorVariant} error={query.error} onRetry={() => void query.refetch()} />
    );
  }
  return skeleton ?? <Skeleton variant="card" />;
}

interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, including cached data after a failed refetch. */
export function QueryView<Data>({ query, children, ...props }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryPlaceholder query={query} {...props} />;
  return children(query.data);
}
