import { importBranch } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
let user;

beforeAll(async () => {
  await importBranch(server, 'a-north', 'A');
  await importBranch(server, 'c-north', 'C');
  user = await server.createUser();
});

async function postCandidates(route, body, { api } = user) {
  const response = await api
    .post(route)
    .send({ branchId: 'a-north', ...body })
    .expect(200);
  return response.body.candidates;
}

describe('POST /match', () => {
  it('returns the candidates from the lowest cost', async () => {
    expect(await postCandidates('/match', { text: 'milk' })).toMatchObject([
      { productId: 'milk-2l', name: 'Whole Milk', lineTotalCents: 400, allergens: ['milk'], isLowConfidence: false },
      { productId: 'milk-premium' },
    ]);
  });

  it.each([
    { text: '750 g beef mince' },
    { text: 'beef mince', quantity: 750, unit: 'g' },
    { text: 'a pack of 750 g beef mince' },
    { text: 'beef mince', quantity: 1, unit: 'pack', note: '750 g' },
  ])('covers the amount in %j', async body => {
    expect(await postCandidates('/match', body)).toMatchObject([{ purchaseQuantity: 2, lineTotalCents: 1600 }]);
  });

  it('accepts the longest unit that a list item can have', async () => {
    expect(await postCandidates('/match', { text: 'milk', quantity: 1, unit: 'u'.repeat(30) })).toHaveLength(2);
  });

  it('returns no candidate for what the branch does not sell', async () => {
    expect(await postCandidates('/match', { text: 'bread', branchId: 'c-north' })).toEqual([]);
  });

  it('substitutes for a brand that only another chain sells', async () => {
    expect(await postCandidates('/match', { text: 'Meadow milk', branchId: 'c-north' })).toMatchObject([
      { brand: 'Dale', isSubstituted: true },
    ]);
  });

  it("omits products that conflict with the caller's household", async () => {
    const allergicUser = await server.createUser();
    await allergicUser.api
      .post('/people')
      .send({ displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] });

    expect(await postCandidates('/match', { text: 'dark chocolate' }, allergicUser)).toMatchObject([
      { productId: 'chocolate-plain' },
    ]);
  });

  it('responds 404 for an unknown branch', async () => {
    await user.api.post('/match').send({ text: 'milk', branchId: 'unknown' }).expect(404);
  });

  it.each([
    { text: ' ' },
    { text: 'a'.repeat(201) },
    { text: 7 },
    { quantity: -1 },
    { quantity: 1e30 },
    { branchId: 'a\0' },
    { acceptedConflicts: 'soy' },
  ])('responds 400 for %j', async body => {
    await user.api
      .post('/match')
      .send({ text: 'milk', branchId: 'a-north', ...body })
      .expect(400);
  });
});

describe('POST /products/search', () => {
  it('finds a product that is another food than the item', async () => {
    expect(await postCandidates('/products/search', { text: 'bagels', query: 'white bre' })).toMatchObject([
      { productId: 'bread' },
    ]);
  });
});
