import { distance } from 'fastest-levenshtein';
import { DISHES, isDishWord } from '../../dishes/dish-library';
import { correctSpelling, isValidWord } from '../../foods/spelling';
import { getCanonicalWord, splitWords } from '../../foods/text';
import { findUnit } from '../amounts/unit-names';
import { tokenize, type Token } from '../tokens';
import { readMarker } from './spans/read-marker';

const MIN_DISH_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const DISH_WORDS = [...new Set(DISHES.flatMap(({ name, aliases }) => [name, ...aliases]).flatMap(splitWords))];

/** The lexicon corrects only food words, so dish words such as "ratatouille" are looked up here. */
function findDishWord(word: string): string | undefined {
  if (word.length < MIN_DISH_WORD_LENGTH || isValidWord(word)) return undefined;
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return DISH_WORDS.find(dishWord => dishWord[0] === word[0] && distance(word, dishWord) <= maxDistance);
}

/** Corrects misspelled food and dish words. Units, request words and household recipe names stay as they are. */
export function correctTypos(tokens: readonly Token[], recipeWords: ReadonlySet<string>): Token[] {
  return tokens.map((token, index) => {
    const { kind, word, text, isAttached } = token;
    if (kind !== 'word' || findUnit(word) || isDishWord(word) || recipeWords.has(getCanonicalWord(word))) return token;
    const foodText = correctSpelling(text);
    const correctedText = foodText === text ? findDishWord(word) : foodText;
    return correctedText && !readMarker(tokens, index) ? { ...token, ...tokenize(correctedText)[0], isAttached } : token;
  });
}
