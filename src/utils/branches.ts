import type { BranchDto } from '../services/generated';
import { groupBy } from './groupBy';

/** Returns "Tally Mart Northgate", also when the branch's own name includes the chain's. */
export function formatBranchName({ chainName, name }: BranchDto): string {
  return name.toLowerCase().includes(chainName.toLowerCase()) ? name : `${chainName} ${name}`;
}

/** Returns the first branch of each chain, which makes a valid store set. */
export function pickBranchPerChain(branches: BranchDto[]): BranchDto[] {
  return [...groupBy(branches, branch => branch.chain).values()].map(([branch]) => branch);
}
