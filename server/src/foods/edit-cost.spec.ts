import fc from 'fast-check';
import { getConsonantMask, getEditCost, getMinEditCost } from './edit-cost';

describe('getMinEditCost', () => {
  it('never exceeds the edit cost', () => {
    const word = fc.stringMatching(/^[abcelost]{3,7}$/);
    fc.assert(
      fc.property(word, word, (first, second) => {
        const minCost = getMinEditCost(getConsonantMask(first), getConsonantMask(second));
        expect(minCost).toBeLessThanOrEqual(getEditCost(first, second));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
