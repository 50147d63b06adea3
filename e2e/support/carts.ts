import { randomUUID } from 'node:crypto';
import { anonymousApi } from './api';
import { pressButton } from './household';
import { openListWith, openReadOnlyList } from './lists';
import { openCompare } from './prices';

/** One stand-in supermarket for each adapter. */
export const SITES = {
  fernfield: { chain: 'A', name: 'Fernfield', branchId: 'fernfield-city', password: 'fernfield-test-password' },
  harbour: { chain: 'B', name: 'Harbour Foods', branchId: 'harbour-city', password: 'harbour-test-password' },
  tally: { chain: 'C', name: 'Tally Mart', branchId: 'tally-city', password: 'tally-test-password' },
};

/** More lines than one batch holds, with a count above 1 and goods sold by weight. */
export const GROCERIES = [
  'milk',
  'bread',
  { text: 'bananas', quantity: 6 },
  { text: 'beef mince', quantity: 1.5, unit: 'kg' },
  'eggs',
  'rice',
  'coffee',
];

/** A list priced at one stand-in supermarket, and a shopper there whom no other test shares. */
export class CartTest {
  email = `${randomUUID()}@example.test`;
  shopperPath = `/dev/shoppers/${this.email}`;

  static async create(openApp, { site = SITES.tally, items = GROCERIES, behavior = {}, isReadOnly = false } = {}) {
    const openList = isReadOnly ? openReadOnlyList : openListWith;
    const { page, user, listId } = await openList(openApp, items, { branchIds: [site.branchId] });
    const { rows } = (await user.api.post('/price', { listId })).data;
    const cartTest = Object.assign(new CartTest(), { site, user, listId, rows, page });
    page.on('response', response => {
      const runId = response.url().match(/\/cart-runs\/([\w-]+)/)?.[1];
      if (runId) cartTest.runId = runId;
    });
    await cartTest.setBehavior(behavior);
    return cartTest;
  }

  get frame() {
    return this.page.frameLocator('iframe[title="Supermarket site"]');
  }

  getProduct(rowName) {
    return this.rows.find(row => row.name === rowName).matches[0].product;
  }

  /** By product id: what the cart holds after a complete fill, without the rows in `excludedRowNames`. */
  getListQuantities(...excludedRowNames) {
    const products = this.rows.filter(row => !excludedRowNames.includes(row.name)).map(row => row.matches[0].product);
    return Object.fromEntries(products.map(product => [product.productId, product.purchaseQuantity]));
  }

  getRow(title) {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name });
  }

  async setBehavior(behavior) {
    await anonymousApi.put(`${this.shopperPath}/behavior`, behavior);
  }

  async setCart(quantities, branchId = this.site.branchId) {
    await anonymousApi.put(`${this.shopperPath}/carts/${this.site.chain}`, { branchId, quantities });
  }

  async getShopper() {
    return (await anonymousApi.get(this.shopperPath)).data;
  }

  async getCart() {
    return (await this.getShopper()).carts[this.site.chain];
  }

  /** Returns the server's record of the latest run. */
  async getRun() {
    return (await this.user.api.get(`/cart-runs/${this.runId}`)).data;
  }

  async openCartFill() {
    await openCompare(this.page);
    await pressButton(this.page, `Fill cart at ${this.site.name}`);
  }

  async signIn(password = this.site.password) {
    await this.frame.getByLabel('Email').fill(this.email);
    await this.frame.getByLabel('Password').fill(password);
    await this.frame.getByRole('button', { name: 'Sign in' }).click();
  }

  async startFill() {
    await this.openCartFill();
    await this.signIn();
  }

  async waitForResult() {
    await this.page.getByRole('button', { name: 'Open checkout' }).waitFor();
  }

  async fillCart() {
    await this.startFill();
    await this.waitForResult();
  }
}
