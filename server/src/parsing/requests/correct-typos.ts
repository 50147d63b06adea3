import { distance } from 'fastest-levenshtein';
import { DISHES, isDishWord } from '../../dishes/dish-library';
import { correctSpelling, isHintedWord, isValidWord } from '../../foods/spelling';
import { getCanonicalWord, splitWords } from '../../foods/text';
import { findSimilarUnitWord, findUnit } from '../amounts/unit-names';
import { getWord, joinTokens, tokenize, type Token } from '../tokens';
import { readMarker } from './spans/read-marker';

const MIN_DISH_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const DISH_WORDS = [...new Set(DISHES.flatMap(({ name, aliases }) => [name, ...aliases]).flatMap(splitWords))];

/** The lexicon corrects only food words, so dish words such as "ratatouille" are looked up here. */
function findDishWord(word: string): string | undefined {
  if (word.length < MIN_DISH_WORD_LENGTH) return undefined;
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return DISH_WORDS.find(
    dishWord =>
      dishWord.charCodeAt(0) === word.charCodeAt(0) &&
      Math.abs(dishWord.length - word.length) <= maxDistance &&
      distance(word, dishWord) <= maxDistance,
  );
}

/** `foodText` is `token` after the lexicon's correction, which may have changed nothing. */
function findCorrection({ word, text }: Token, foodText: string | undefined, nextWord: string): string | undefined {
  const unitWord = nextWord === 'of' ? findSimilarUnitWord(word) : undefined;
  return unitWord ?? (foodText === text ? findDishWord(word) : foodText);
}

/** Corrects misspelled food, dish and unit words. Request words and household recipe names stay as they are. */
export function correctTypos(tokens: readonly Token[], recipeWords: ReadonlySet<string>): readonly Token[] {
  const isSuspect = tokens.map(({ kind, word }, index) => {
    if (kind !== 'word' || isValidWord(word) || isHintedWord(word)) return false;
    return (
      !findUnit(word) && !recipeWords.has(getCanonicalWord(word)) && !isDishWord(word) && !readMarker(tokens, index)
    );
  });
  if (!isSuspect.includes(true)) return tokens;
  const foodTokens = tokenize(correctSpelling(joinTokens(tokens)));
  return tokens.map((token, index) => {
    const correctedText =
      isSuspect[index] && findCorrection(token, foodTokens[index]?.text, getWord(tokens, index + 1));
    return correctedText ? { ...token, ...tokenize(correctedText)[0], isAttached: token.isAttached } : token;
  });
}
