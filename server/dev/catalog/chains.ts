import type { BranchDetails } from '../../src/catalog/catalog-import.service';
import type { Chain } from '../../src/stores/chains';

export interface DevChain {
  id: Chain;
  /** The prefix of its branch ids. */
  slug: string;
  name: string;
  ownBrand: string;
  priceFactor: number;
}

export const DEV_CHAINS: readonly DevChain[] = [
  { id: 'A', slug: 'fernfield', name: 'Fernfield', ownBrand: 'Fernfield', priceFactor: 1.04 },
  { id: 'B', slug: 'harbour', name: 'Harbour Foods', ownBrand: 'Harbour Pantry', priceFactor: 1.01 },
  { id: 'C', slug: 'tally', name: 'Tally Mart', ownBrand: 'Tally Basics', priceFactor: 0.95 },
];

const REGIONS = [
  { slug: 'city', name: 'Alder City', priceFactor: 1, branchNames: { A: 'Mill Road', B: 'Quayside', C: 'Northgate' } },
  {
    slug: 'coast',
    name: 'Gannet Coast',
    priceFactor: 1.03,
    branchNames: { A: 'Sandy Bay', B: 'The Esplanade', C: 'Port Ellis' },
  },
  {
    slug: 'lakes',
    name: 'Southern Lakes',
    priceFactor: 1.07,
    branchNames: { A: 'Lakefront', B: 'Old Wharf', C: 'Pine Ridge' },
  },
];

export interface DevBranch extends BranchDetails {
  priceFactor: number;
}

export function listBranches(chain: DevChain): DevBranch[] {
  return REGIONS.map(region => ({
    id: `${chain.slug}-${region.slug}`,
    chain: chain.id,
    name: region.branchNames[chain.id],
    region: region.name,
    priceFactor: chain.priceFactor * region.priceFactor,
  }));
}

export const DEV_CHAIN_ENVIRONMENT = Object.fromEntries(DEV_CHAINS.map(({ id, name }) => [`CHAIN_${id}_NAME`, name]));
