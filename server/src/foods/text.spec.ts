import { toFoodId, tokenizeWords } from './text';

describe('tokenizeWords', () => {
  it.each([
    ['Jalapeños', ['jalapeno']],
    ['goat’s cheese', ['goat', 'cheese']],
    ['Weet-Bix®', ['weet', 'bix']],
    ['Nutella™ jar', ['nutella', 'jar']],
    ['ba\u200Bnanas', ['banana']],
    ['salt & vinegar', ['salt', 'and', 'vinegar']],
    ['1.5l juice.', ['1.5l', 'juice']],
    ['🥕 !', []],
  ])('normalizes %j', (text, expected) => {
    expect(tokenizeWords(text)).toEqual(expected);
  });

  it.each([
    ['cookies', 'cookie'],
    ['brownies', 'brownie'],
    ['quiches', 'quiche'],
    ['tomatoes', 'tomato'],
    ['bay leaves', 'bay leaf'],
    ['chilies', 'chilli'],
    ['chiles', 'chilli'],
    ['yogurts', 'yoghurt'],
    ['tinned peaches', 'canned peach'],
  ])('gives "%s" the words of "%s"', (text, canonicalText) => {
    expect(tokenizeWords(text)).toEqual(canonicalText.split(' '));
  });

  it('keeps a plural whose singular means something else', () => {
    expect(tokenizeWords('peppers greens sweets')).toEqual(['peppers', 'greens', 'sweets']);
  });
});

describe('toFoodId', () => {
  it('writes a name in kebab case without accents or apostrophes', () => {
    expect(toFoodId("Crème d'amande")).toBe('creme-damande');
  });
});
