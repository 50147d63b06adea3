import { isDishWord } from '../../dishes/dish-library';
import { correctSpelling } from '../../foods/spelling';
import { getCanonicalWord } from '../../foods/text';
import { findUnit } from '../amounts/unit-names';
import { tokenize, type Token } from '../tokens';
import { readMarker } from './spans/read-marker';

/** Corrects misspelled food words. Units, request words, dish names and household recipe names stay as they are. */
export function correctTypos(tokens: readonly Token[], recipeWords: ReadonlySet<string>): Token[] {
  return tokens.map((token, index) => {
    const { kind, word, text, isAttached } = token;
    if (kind !== 'word') return token;
    const correctedText = correctSpelling(text);
    const isKept =
      correctedText === text ||
      findUnit(word) ||
      readMarker(tokens, index) ||
      isDishWord(word) ||
      recipeWords.has(getCanonicalWord(word));
    return isKept ? token : { ...token, ...tokenize(correctedText)[0], isAttached };
  });
}
