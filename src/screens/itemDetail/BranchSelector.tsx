import { formatShortPrice } from '../../components/lists/rowDetails';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchDto } from '../../services/generated';
import { getRowMatch } from '../../sync/rowPricing';
import type { ListRow } from '../../sync/types';

interface BranchSelectorProps {
  row: ListRow;
  branches: BranchDto[];
  selectedBranchId: string;
  onChange: (branchId: string) => void;
}

/** The list's branches, each with the row's line total there. An outdated total is not shown. */
export function BranchSelector({ row, branches, selectedBranchId, onChange }: BranchSelectorProps) {
  const formatPrice = useFormatPrice();
  const segments = branches.map(({ id, chainName }) => {
    const match = getRowMatch(row, id);
    const isAwaitingPrice = row.isPriceOutdated || match.status === 'matching';
    return { value: id, label: chainName, detail: isAwaitingPrice ? '…' : formatShortPrice(match, formatPrice) };
  });
  return <SegmentedControl segments={segments} selectedValue={selectedBranchId} onChange={onChange} />;
}
