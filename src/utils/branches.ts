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

/** Removes `branch` from a store set that has it. Otherwise adds it, at the index of its chain's current branch. */
export function toggleBranch(branches: BranchDto[], branch: BranchDto): BranchDto[] {
  if (branches.some(({ id }) => id === branch.id)) return branches.filter(({ id }) => id !== branch.id);
  if (!branches.some(({ chain }) => chain === branch.chain)) return [...branches, branch];
  return branches.map(current => (current.chain === branch.chain ? branch : current));
}
