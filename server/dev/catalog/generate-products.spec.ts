import { classifyProducts } from '../../src/catalog/classification/classifier';
import { parseCatalogFile } from '../../src/catalog/file/parse-catalog-file';
import { DISHES } from '../../src/dishes/dish-library';
import { readItem } from '../../src/matching/item';
import { ItemMatcher } from '../../src/matching/item-matcher';
import { createBranchCatalog } from '../../test/catalog-builders';
import { DEV_CHAINS, listBranches } from './chains';
import { generateCatalogFile } from './generate-catalog-file';
import { generateProducts } from './generate-products';

describe('the development catalogue', () => {
  it('has a confident match for every ingredient of the dish library', () => {
    const [chain] = DEV_CHAINS;
    const { rows } = parseCatalogFile(generateCatalogFile(generateProducts(chain), listBranches(chain)[0]));
    const matcher = new ItemMatcher(createBranchCatalog(classifyProducts(rows)), [], []);
    const names = new Set(DISHES.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));

    const unmatchedNames = [...names].filter(
      text => matcher.matchItem(readItem({ text, quantity: null, unit: null }))?.isLowConfidence ?? true,
    );

    expect(unmatchedNames).toEqual([]);
  });

  it('gives each chain foods that another one lacks', () => {
    const [firstNames, secondNames] = DEV_CHAINS.map(chain => new Set(generateProducts(chain).map(({ name }) => name)));

    expect([...firstNames].some(name => !secondNames.has(name))).toBe(true);
  });
});
