import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ProductRow } from '../../components/products/ProductRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/Skeleton';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { useCandidates } from '../../hooks/prices/useProductQueries';
import type { ProductMatchDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';

const COLLAPSED_CANDIDATE_COUNT = 3;

interface CandidatesProps {
  row: ListRow;
  branchId: string;
  currentProductId: string | undefined;
  isReadOnly: boolean;
  onSwap: (product: ProductMatchDto) => void;
}

export function Candidates({ row, branchId, currentProductId, isReadOnly, onSwap }: CandidatesProps) {
  const isOffline = useIsOffline();
  const { data, error, refetch } = useCandidates(row, branchId);
  const [isExpanded, setIsExpanded] = useState(false);
  const candidates = data?.filter(product => product.productId !== currentProductId);
  if (candidates?.length === 0) return null;

  function renderCandidates() {
    if (!candidates) {
      if (isOffline)
        return <Banner tone="neutral" icon={CloudOff} message="Other options show when you’re back online." />;
      return error ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={COLLAPSED_CANDIDATE_COUNT} />
      );
    }
    const shownCandidates = isExpanded ? candidates : candidates.slice(0, COLLAPSED_CANDIDATE_COUNT);
    const hiddenCount = candidates.length - shownCandidates.length;
    return (
      <RowCard>
        {shownCandidates.map(product => (
          <ProductRow
            key={product.productId}
            product={product}
            actionLabel="Swap to"
            isDisabled={isReadOnly}
            onPress={() => onSwap(product)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button label={`Show ${hiddenCount} more`} variant="link" isCompact onPress={() => setIsExpanded(true)} />
        )}
      </RowCard>
    );
  }

  return (
    <>
      <SectionTitle title="Other options" detail={candidates && !isReadOnly ? 'Tap to swap' : undefined} />
      {renderCandidates()}
    </>
  );
}
