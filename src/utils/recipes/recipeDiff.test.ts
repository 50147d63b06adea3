import fc from 'fast-check';
import { diffLines, getNewText, getOldText } from './recipeDiff';

describe('diffLines', () => {
  it('marks only the words that differ in an edited line', () => {
    expect(diffLines(['Brown the chicken.'], ['Brown the tofu.'])[0].parts).toEqual([
      { kind: 'unchanged', text: 'Brown the' },
      { kind: 'removed', text: ' chicken' },
      { kind: 'added', text: ' tofu' },
      { kind: 'unchanged', text: '.' },
    ]);
  });

  it('tells added and removed lines from unchanged ones', () => {
    const changes = diffLines(['peas', 'rice'], ['rice', 'corn']);

    expect(changes.map(({ kind, newIndex }) => [kind, newIndex])).toEqual([
      ['removed', null],
      ['unchanged', 0],
      ['added', 1],
    ]);
  });

  it('accounts for every old and new line', () => {
    const lines = fc.array(fc.constantFrom('rice', '2 eggs', '3 eggs', 'Fry it, then serve.'));

    fc.assert(
      fc.property(lines, lines, (oldLines, newLines) => {
        const changes = diffLines(oldLines, newLines);
        expect(changes.map(change => getOldText(change.parts)).filter(Boolean)).toEqual(oldLines);
        expect(changes.map(change => getNewText(change.parts)).filter(Boolean)).toEqual(newLines);
      }),
      { seed: 1 },
    );
  });
});
