import { SectionTitle } from '../../components/SectionTitle';
import type { BranchDto } from '../../services/generated';
import type { ListRow, ListView } from '../../sync/types';
import { formatBranchName } from '../../utils/branches';
import { Candidates } from './Candidates';
import { MatchCard } from './MatchCard';
import { NoMatchCard } from './NoMatchCard';
import { useProductActions } from './useProductActions';

/** The row's current match at one branch, and the other products that it could be. */
export function BranchProducts({ list, row, branch }: { list: ListView; row: ListRow; branch: BranchDto }) {
  const { product, status, ...actions } = useProductActions(list.id, row, branch.id);
  return (
    <>
      <SectionTitle title={`At ${formatBranchName(branch)}`} />
      {product ? (
        <MatchCard
          row={row}
          product={product}
          isPriceOutdated={row.isPriceOutdated || status === 'matching'}
          isReadOnly={list.isReadOnly}
          actions={actions}
        />
      ) : (
        <NoMatchCard list={list} row={row} branch={branch} status={status} onSearch={actions.openSearch} />
      )}
      {status !== 'notFound' && status !== 'failed' && (
        <Candidates
          row={row}
          branchId={branch.id}
          currentProductId={product?.productId}
          isReadOnly={list.isReadOnly}
          onSwap={actions.swapToProduct}
        />
      )}
    </>
  );
}
