import { CatalogImportService } from '../src/catalog/catalog-import.service';
import type { Chain } from '../src/stores/chains';
import type { TestServer } from './test-server';

export const BRANCH_IDS = ['a-north', 'b-north', 'c-north'];

const HEADER = 'product_id,name,brand,size,price,promo_price,labels';

/** Branch C is the cheapest for everything that it has, and has no bread. */
export const PRODUCT_LINES = {
  A: [
    'milk-2l,Whole Milk,Dale,2 l,4.00,,Contains milk',
    'milk-premium,Whole Milk,Meadow,2 l,6.00,,Contains milk',
    'mince-400g,Beef Mince,Hill,400 g,8.00,,',
    'bread,White Bread,Mill,700 g,3.00,,Contains wheat',
    'chocolate-traces,Dark Chocolate,Noir,100 g,3.00,,May contain peanuts',
    'chocolate-plain,Dark Chocolate,Pure,100 g,5.00,,Contains soy',
  ],
  B: [
    'milk-2l,Whole Milk,Dale,2 l,4.50,3.50,Contains milk',
    'mince-400g,Beef Mince,Hill,400 g,9.00,,',
    'bread,White Bread,Mill,700 g,3.20,,Contains wheat',
    'chocolate-traces,Dark Chocolate,Noir,100 g,3.00,,May contain peanuts',
  ],
  C: ['milk-2l,Whole Milk,Dale,2 l,3.00,,Contains milk', 'mince-400g,Beef Mince,Hill,400 g,7.00,,'],
};

export async function importBranch(
  server: TestServer,
  id: string,
  chain: Chain,
  lines = PRODUCT_LINES[chain],
): Promise<void> {
  const content = Buffer.from([HEADER, ...lines].join('\n'));
  await server.app.get(CatalogImportService).importCatalog({ id, chain, name: id, region: 'North' }, content);
}

/** Imports the branches of `BRANCH_IDS`, and `a-south`. */
export async function importSmallCatalog(server: TestServer): Promise<void> {
  await importBranch(server, 'a-north', 'A');
  await importBranch(server, 'b-north', 'B');
  await importBranch(server, 'c-north', 'C');
  await importBranch(server, 'a-south', 'A');
}
