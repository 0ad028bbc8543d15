import type { ComponentProps, ReactElement } from 'react';
import { DeniedState } from './DeniedState';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface UnavailableStateProps extends ComponentProps<typeof EmptyState> {
  isAllowed: boolean;
  /** `data` is undefined while it loads. */
  query: {
    data?: unknown;
    isError: boolean;
    refetch: ComponentProps<typeof ErrorState>['onRetry'];
  };
}

/** Says why a screen has no content: denied, failed, loading or, with the other props, missing. */
export function UnavailableState({
  isAllowed,
  query,
  ...emptyStateProps
}: UnavailableStateProps): ReactElement {
  if (!isAllowed) return <DeniedState />;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  return <EmptyState {...emptyStateProps} />;
}
