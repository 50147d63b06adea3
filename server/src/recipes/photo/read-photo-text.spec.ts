import { parseRecipeText } from '../text/parse-recipe-text';
import { readPhotoText } from './read-photo-text';

function buildColumn(x, y, texts, height = 0.02) {
  return texts.map((text, index) => ({
    text,
    x,
    y: y + index * height * 1.4,
    width: text.length * height * 0.55,
    height,
  }));
}

function sortAcrossColumns(boxes) {
  return boxes.toSorted((first, second) => first.y - second.y);
}

describe('readPhotoText', () => {
  it('reads two columns one after the other, below a full-width title', () => {
    const page = sortAcrossColumns([
      ...buildColumn(0.05, 0.1, ['Leek and potato soup for winter'], 0.04),
      ...buildColumn(0.05, 0.2, ['2 leeks', '500 g potatoes', '1 l stock']),
      ...buildColumn(0.5, 0.2, ['1. Slice the leeks.', '2. Simmer everything.', '3. Blend.']),
    ]);

    expect(readPhotoText([page])).toBe(
      'Leek and potato soup for winter\n2 leeks\n500 g potatoes\n1 l stock\n1. Slice the leeks.\n2. Simmer everything.\n3. Blend.',
    );
  });

  it('reads two columns of ingredients above a full-width method', () => {
    const page = sortAcrossColumns([
      ...buildColumn(0.05, 0.1, ['200 g flour', '100 g butter']),
      ...buildColumn(0.5, 0.1, ['50 g sugar', '1 large egg']),
      ...buildColumn(0.05, 0.2, ['Rub the butter into the flour, then add the sugar and the egg.']),
    ]);

    expect(readPhotoText([page])).toBe(
      '200 g flour\n100 g butter\n50 g sugar\n1 large egg\nRub the butter into the flour, then add the sugar and the egg.',
    );
  });

  it('pairs a column of amounts with the names beside it', () => {
    const page = [
      ...buildColumn(0.05, 0.1, ['200 g', '2', '1 tsp']),
      ...buildColumn(0.3, 0.102, ['flour', 'eggs', 'salt']),
    ];

    expect(readPhotoText([page])).toBe('200 g flour\n2 eggs\n1 tsp salt');
  });

  it('rejoins a wrapped paragraph and separates it from the next', () => {
    const page = buildColumn(0.05, 0.1, [
      'Heat the oil and soften the onions gen-',
      'tly for about ten minutes, then add the',
      '2 tbsp of paste.',
      'Serve with rice.',
    ]);

    expect(readPhotoText([page])).toBe(
      'Heat the oil and soften the onions gently for about ten minutes, then add the 2 tbsp of paste.\nServe with rice.',
    );
  });

  it('rejoins an ingredient with a hanging indent', () => {
    const page = [...buildColumn(0.05, 0.1, ['400 g boneless chicken']), ...buildColumn(0.07, 0.128, ['thighs'])];

    expect(readPhotoText([page])).toBe('400 g boneless chicken thighs');
  });

  it('rejoins a title on two lines', () => {
    const page = [
      ...buildColumn(0.05, 0.1, ['Roast pumpkin', 'and feta salad'], 0.04),
      ...buildColumn(0.05, 0.25, ['1 kg pumpkin', '200 g feta', '1 tbsp oil']),
    ];

    expect(parseRecipeText(readPhotoText([page]))?.name).toBe('Roast pumpkin and feta salad');
  });

  it('omits the page number', () => {
    const page = [...buildColumn(0.05, 0.1, ['2 eggs']), ...buildColumn(0.05, 0.95, ['84 | Baking'])];

    expect(readPhotoText([page])).toBe('2 eggs');
  });

  it('continues a recipe from one photo to the next', () => {
    const pages = [
      buildColumn(0.05, 0.1, ['Omelette', '3 eggs', 'l/2 tsp salt']),
      buildColumn(0.05, 0.1, ['Whisk and fry.']),
    ];

    expect(parseRecipeText(readPhotoText(pages))).toEqual({
      name: 'Omelette',
      servings: null,
      ingredientLines: ['3 eggs', '1/2 tsp salt'],
      steps: ['Whisk and fry.'],
    });
  });
});
