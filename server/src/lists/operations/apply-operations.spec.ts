import fc from 'fast-check';
import { groupRows } from '../rows/group-rows';
import { applyOperations } from './apply-operations';

const ITEM_IDS = ['first', 'second', 'third'];
const CONTEXT = {
  listId: 'list',
  userId: 'user',
  branchIds: [],
  now: 1000,
  editDeadline: Infinity,
  itemCount: 0,
  lastPosition: 0,
};
const ADDITIONS = ITEM_IDS.map(itemId => ({ id: itemId, itemId, timestamp: 0, fields: { text: 'flour' } }));

const fields = fc.oneof(
  fc.record({ text: fc.constantFrom('flour', 'rice') }),
  fc.record({ quantity: fc.integer({ min: 1, max: 900 }), unit: fc.constant('g') }),
  fc.record({ checked: fc.boolean() }),
  fc.record({ status: fc.constantFrom('confirmed', 'removed') }),
  fc.record({ note: fc.constantFrom('Organic', null) }),
);

/** Edits with distinct timestamps, in the order in which they were made. */
const histories = fc
  .array(fc.record({ itemId: fc.constantFrom(...ITEM_IDS), fields }), { maxLength: 20 })
  .map(edits => edits.map((edit, index) => ({ ...edit, id: `edit${index}`, timestamp: index + 1 })));

function applyHistory(operations) {
  const { items } = applyOperations([], [...ADDITIONS, ...operations], CONTEXT);
  return groupRows(items, []).map(({ operationIds, ...item }) => item);
}

function sumQuantities(amounts) {
  return amounts.reduce((sum, amount) => sum + (amount?.quantity ?? 0), 0);
}

describe('applyOperations, for any history', () => {
  it('gives the same rows when each edit arrives twice, in any order', () => {
    const deliveries = histories.chain(history =>
      fc.tuple(fc.constant(history), fc.shuffledSubarray([...history, ...history], { minLength: history.length * 2 })),
    );

    fc.assert(
      fc.property(deliveries, ([history, arrivals]) => {
        expect(applyHistory(arrivals)).toEqual(applyHistory(history));
      }),
      { seed: 5, numRuns: 150 },
    );
  });

  it("counts each unremoved item's amount in exactly one row", () => {
    fc.assert(
      fc.property(histories, history => {
        const items = applyHistory(history);

        expect(sumQuantities(items.map(item => item.rowState?.request))).toBe(
          sumQuantities(items.filter(item => item.status !== 'removed')),
        );
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});
