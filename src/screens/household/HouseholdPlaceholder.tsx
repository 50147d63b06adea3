import { QueryPlaceholder } from '../../components/QueryPlaceholder';

/** Fills a screen whose household is loading or failed to load. */
export function HouseholdPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return <QueryPlaceholder errorTitle="Couldn’t load your household" error={error} onRetry={onRetry} />;
}
