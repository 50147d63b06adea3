import { FOODS } from './lexicon';
import { correctSpelling } from './spelling';

describe('correctSpelling', () => {
  it.each([
    ['brocolli', 'broccoli'],
    ['mlik', 'milk'],
    ['apple juce', 'apple juice'],
    ['avacado', 'avocado'],
    ['cauliflour', 'cauliflower'],
    ['chiken brests', 'chicken breasts'],
    ['unsalted buter', 'unsalted butter'],
    ['glutten free pasta', 'gluten free pasta'],
  ])('corrects "%s" to "%s"', (text, expected) => {
    expect(correctSpelling(text)).toBe(expected);
  });

  it('keeps capitals, amounts and punctuation', () => {
    expect(correctSpelling('2 Bannanas, 500g spinnach!')).toBe('2 Bananas, 500g spinach!');
  });

  it.each(['batter', 'silk', 'lemur', 'parcel', 'Lurpak', 'Pams', "Bettie's", 'zxqwv'])('leaves "%s" alone', text => {
    expect(correctSpelling(text)).toBe(text);
  });

  it('does not correct to a word that names no food by itself', () => {
    expect(correctSpelling('steeel')).toBe('steeel');
  });

  it('leaves every name in the lexicon alone', () => {
    const names = FOODS.flatMap(food => [food.name, ...food.synonyms, ...food.brands]);

    expect(names.filter(name => correctSpelling(name) !== name)).toEqual([]);
  });
});
