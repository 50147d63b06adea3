import type { RowPosition } from '../../components/lists/listCells';
import type { BranchDto } from '../../services/generated';
import { pickBranchPerChain } from '../../utils/branches';
import { groupBy } from '../../utils/groupBy';

/** One cell of the virtualized list. A region's `branches` are the store set that it offers in one tap. */
export type BranchCell =
  | { type: 'region'; key: string; region: string; branches: BranchDto[] }
  | ({ type: 'branch'; key: string; branch: BranchDto } & RowPosition);

/** A region's store set keeps the branches of `selectedBranches` that are in that region. */
export function createBranchCells(branches: BranchDto[], selectedBranches: BranchDto[]): BranchCell[] {
  return [...groupBy(branches, branch => branch.region)].flatMap(([region, regionBranches]): BranchCell[] => [
    {
      type: 'region',
      key: `region ${region}`,
      region,
      branches: pickBranchPerChain([...selectedBranches.filter(branch => branch.region === region), ...regionBranches]),
    },
    ...regionBranches.map((branch, index): BranchCell => ({
      type: 'branch',
      key: `branch ${branch.id}`,
      branch,
      isFirst: index === 0,
      isLast: index === regionBranches.length - 1,
    })),
  ]);
}
