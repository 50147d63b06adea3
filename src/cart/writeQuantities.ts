import type { CartAdapter, QuantityWrite } from './adapters/types';
import { hasReason } from './CartError';
import type { LineStatus, LineStatuses } from './types';

type StatusListener = (changedStatuses: LineStatuses) => void;

async function writeBatch(adapter: CartAdapter, batch: QuantityWrite[], onChange: StatusListener): Promise<void> {
  const reportStatuses = (getStatus: (productId: string) => LineStatus) =>
    onChange(Object.fromEntries(batch.map(({ productId }) => [productId, getStatus(productId)])));

  reportStatuses(() => 'adding');
  try {
    const outOfStockIds = await adapter.setQuantities(batch);
    reportStatuses(productId => (outOfStockIds.includes(productId) ? 'outOfStock' : 'added'));
  } catch (error) {
    if (!hasReason(error, 'siteError')) {
      reportStatuses(() => 'waiting');
      throw error;
    }
    reportStatuses(() => (batch.length === 1 ? 'failed' : 'waiting'));
    if (batch.length === 1) return;
    for (const write of batch) await writeBatch(adapter, [write], onChange);
  }
}

/** A batch that the site refuses is retried item by item, and a refused item does not stop the others. */
export async function writeQuantities(
  adapter: CartAdapter,
  writes: QuantityWrite[],
  onChange: StatusListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < writes.length; startIndex += adapter.batchSize) {
    await writeBatch(adapter, writes.slice(startIndex, startIndex + adapter.batchSize), onChange);
  }
}
