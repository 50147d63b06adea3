import { ErrorState } from './ErrorState';
import { ScreenScrollView } from './Screen';
import { SkeletonRows } from './Skeleton';

interface QueryPlaceholderProps {
  errorTitle: string;
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen whose data is loading or failed to load. */
export function QueryPlaceholder({ errorTitle, error, onRetry }: QueryPlaceholderProps) {
  return (
    <ScreenScrollView>
      {error ? <ErrorState title={errorTitle} error={error} onRetry={onRetry} /> : <SkeletonRows />}
    </ScreenScrollView>
  );
}
