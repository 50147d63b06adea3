import { fireEvent, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixedPrices';
import { createServerWithList, getServerItems, LIST_ID, PEANUT_CONFLICT, saveItem } from '../../../test/listBuilders';
import { openList, flushNetwork } from '../../../test/openList';
import { pressControl } from '../../../test/pressControl';

const OAT_MILK = buildProduct({ productId: 'oat', name: 'Oat milk', unitPriceCents: 225, unitPriceMeasure: 'l' });
const PEANUT_MILK = buildProduct({ productId: 'peanut', name: 'Peanut milk', conflicts: [PEANUT_CONFLICT] });

async function openItem(text, { products = [], server = createServerWithList([text]) } = {}) {
  server.stores.products = products;
  await openList(server);
  await pressControl(new RegExp(`^${text},`));
  await flushNetwork();
  return server;
}

async function getSentFields(server) {
  await flushNetwork();
  return server.getRequests('applyOperations').flatMap(({ body }) => body.operations.map(({ fields }) => fields));
}

describe('Keep', () => {
  it('selects the current product with its pack count', async () => {
    const server = await openItem('basil');

    await pressControl('Keep');

    expect(await getSentFields(server)).toEqual([
      {
        selectedProduct: { branchId: 'tally', productId: 'basil' },
        purchaseQuantity: { branchId: 'tally', quantity: 1 },
        acceptedConflicts: [],
      },
    ]);
  });

  it('clears Unsure offline', async () => {
    const server = await openItem('basil');
    server.isReachable = false;

    await pressControl('Keep');

    expect(screen.getByText('Your choice')).toBeOnTheScreen();
    expect(screen.queryByText('Unsure')).toBeNull();
  });
});

describe('Forget choice', () => {
  it('clears the selected product at the branch', async () => {
    const server = createServerWithList();
    const product = buildProduct({ isSelected: true });
    server.lists.matchItem = (_item, branchId) => ({ branchId, status: 'matched', product });
    saveItem(server, 'milk');
    await openItem('milk', { server });

    await pressControl('Forget choice');

    expect(await getSentFields(server)).toEqual([{ selectedProduct: { branchId: 'tally', productId: null } }]);
  });
});

describe('Swap', () => {
  it('lists candidates with their unit prices', async () => {
    await openItem('milk', { products: [OAT_MILK] });

    expect(await screen.findByLabelText('Swap to Clover Vale Oat milk 2 L, $4.49, $2.25 per litre')).toBeOnTheScreen();
  });

  it('searches the branch that is selected', async () => {
    const server = await openItem('milk');
    await pressControl('Fernfield, $5.49');

    await pressControl('Swap');

    await screen.findByText('Nothing found');
    expect(server.getRequests('searchProducts').at(-1).body).toMatchObject({ branchId: 'fernfield', query: 'milk' });
  });

  it('accepts a product’s conflicts once that is confirmed', async () => {
    const server = await openItem('milk', { products: [PEANUT_MILK] });
    await pressControl(/^Swap to .*Peanut milk/);

    await pressControl('Swap anyway');

    expect(await getSentFields(server)).toEqual([
      { selectedProduct: { branchId: 'tally', productId: 'peanut' }, acceptedConflicts: ['peanuts'] },
    ]);
  });

  it('changes nothing when a conflicting product is declined', async () => {
    const server = await openItem('milk', { products: [PEANUT_MILK] });
    await pressControl(/^Swap to .*Peanut milk/);

    await pressControl('Cancel');

    expect(await getSentFields(server)).toEqual([]);
  });

  it('shows an out-of-stock product without offering it', async () => {
    await openItem('ski boots', { products: [{ ...OAT_MILK, available: false }] });

    await pressControl('Search Tally Mart');

    expect(await screen.findByLabelText(/Oat milk.*Out of stock/)).toBeDisabled();
  });
});

describe('editing', () => {
  it('counts every press of the pack stepper while the row is being matched', async () => {
    const server = await openItem('milk');
    server.lists.matchItem = (_, branchId) => ({ branchId, status: 'matching', product: null });

    await pressControl('More packs');
    await flushNetwork();
    await pressControl('More packs');

    expect((await getSentFields(server)).map(fields => fields.purchaseQuantity.quantity)).toEqual([2, 3]);
  });

  it('selects a substitute whose pack count is changed', async () => {
    const server = createServerWithList([]);
    const product = { ...OAT_MILK, isSubstituted: true };
    server.lists.matchItem = (_, branchId) => ({ branchId, status: 'matched', product });
    saveItem(server, 'milk');
    await openItem('milk', { server });

    await pressControl('More packs');

    expect(await getSentFields(server)).toMatchObject([{ selectedProduct: { productId: 'oat' } }]);
  });

  it.each([
    ['Name', 'oat milk', { text: 'oat milk' }],
    ['Amount', '3', { quantity: 3, unit: null }],
    ['Note', 'Blue top', { note: 'Blue top' }],
  ])('sends only the changed %s', async (label, text, expectedFields) => {
    const server = await openItem('milk');
    await pressControl('Edit item');
    fireEvent.changeText(screen.getByLabelText(label), text);

    await pressControl('Save');

    expect(await getSentFields(server)).toEqual([expectedFields]);
  });

  it('keeps typed text when the sheet is dismissed by mistake', async () => {
    await openItem('milk');
    await pressControl('Edit item');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Blue top');
    await pressControl('Close');

    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Blue top')).toBeOnTheScreen();
  });

  it('moves the item to another aisle', async () => {
    const server = await openItem('milk');
    await pressControl(/^Aisle/);

    await pressControl('Frozen');

    expect(await getSentFields(server)).toEqual([{ aisle: 'frozen' }]);
  });

  it('returns to the list with Undo after a deletion', async () => {
    await openItem('milk');

    await pressControl('Delete item');

    expect(await screen.findByText('Milk removed')).toBeOnTheScreen();
  });

  it('is not offered on a read-only list', async () => {
    const server = await openItem('milk');

    await flushNetwork(() => server.lists.updateList(LIST_ID, { isReadOnly: true }));

    expect(screen.queryAllByLabelText(/^(Keep|Swap|Edit item|More packs|Delete item)$/)).toEqual([]);
  });
});

it('says that another member removed the item', async () => {
  const server = await openItem('milk');

  await flushNetwork(() => server.lists.saveItem(LIST_ID, { id: getServerItems(server)[0].id, status: 'removed' }));

  expect(screen.getByText('This item is gone')).toBeOnTheScreen();
});

it('shows a product’s origin, labels, promotion and brand from its photo', async () => {
  const product = { ...OAT_MILK, brand: 'Oatfield', origin: 'Sweden', labels: ['Vegan'], promoText: '2 for $8' };
  await openItem('milk', { products: [product] });

  await pressControl('About Oat milk');

  expect(screen.getByLabelText('Product info')).toHaveTextContent(/Oat milkOatfield.*2 for \$8Vegan.*OriginSweden/);
});
