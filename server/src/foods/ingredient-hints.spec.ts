import { INGREDIENT_HINTS } from './ingredient-hints';
import { findFoodByName } from './lexicon';
import { correctSpelling } from './spelling';
import { tokenizeWords } from './text';

const NAMES = INGREDIENT_HINTS.flatMap(({ names }) => names);

describe('the ingredient hints', () => {
  it('have unique names', () => {
    const keys = NAMES.map(name => tokenizeWords(name).join(' ')).sort();

    expect(keys.filter((key, index) => key === keys[index - 1])).toEqual([]);
  });

  it('have no name of the lexicon, whose row would replace the hint', () => {
    expect(NAMES.filter(findFoodByName)).toEqual([]);
  });

  it('are not altered by spelling correction', () => {
    expect(NAMES.filter(name => correctSpelling(name) !== name)).toEqual([]);
  });
});
