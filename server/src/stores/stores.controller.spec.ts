import { z } from 'zod';
import { useTestServer } from '../../test/test-server';
import { CatalogImportService } from '../catalog/catalog-import.service';
import { parseEnvironment } from '../config/server-config';
import { storeEnvironmentShape } from './store-environment';

const server = useTestServer(() => ({
  environment: {
    CURRENCY: 'GBP',
    LOCALE: 'en-GB',
    CHAIN_A_NAME: 'Greenway',
    CHAIN_A_SITE_URL: 'https://greenway.test',
  },
}));
let user;

beforeAll(async () => {
  const branches = [
    { id: 'b-west', chain: 'B', name: "St John's", region: 'West' },
    { id: 'a-west', chain: 'A', name: 'Quay', region: 'West' },
    { id: 'a-east', chain: 'A', name: 'Ōtaki', region: 'East' },
  ];
  for (const branch of branches) {
    await server.app.get(CatalogImportService).importCatalog(branch, Buffer.from('product_id,name,price\n1,Milk,2'));
  }
  user = await server.createUser();
});

describe('GET /branches', () => {
  it.each([
    [undefined, ['a-east', 'a-west', 'b-west']],
    ['green west', ['a-west']],
    ['OTAKI', ['a-east']],
    ['st johns', ['b-west']],
    ['nowhere', []],
  ])('returns the branches for the query %j by region and chain', async (query, expectedIds) => {
    const { body } = await user.api.get('/branches').query({ query }).expect(200);

    expect(body.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('GET /config', () => {
  it('returns the configured country and chains, with defaults for the rest', async () => {
    await user.api.get('/config').expect(200, {
      currency: 'GBP',
      locale: 'en-GB',
      chains: [
        { id: 'A', name: 'Greenway', siteUrl: 'https://greenway.test' },
        { id: 'B', name: 'Supermarket B', siteUrl: null },
        { id: 'C', name: 'Supermarket C', siteUrl: null },
      ],
    });
  });
});

describe('store configuration', () => {
  it.each([
    ['CURRENCY', 'dollars'],
    ['LOCALE', 'en_GB'],
    ['CHAIN_B_SITE_URL', 'ftp://shop.test'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseEnvironment(z.object(storeEnvironmentShape), { [name]: value })).toThrow(name);
  });
});
