import { ErrorState } from '../../components/ErrorState';
import { ScreenScrollView } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';

/** Fills a screen whose household is loading or failed to load. */
export function HouseholdPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <ScreenScrollView>
      {error ? (
        <ErrorState title="Couldn’t load your household" error={error} onRetry={onRetry} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </ScreenScrollView>
  );
}
