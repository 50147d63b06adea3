import { createWordSet } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import type { Span } from './span.types';

const PREPOSITIONS = createWordSet('to on onto in into');
const DETERMINERS = createWordSet('my the our your this that');
const LIST_NOUNS = createWordSet('list lists cart basket trolley');
/** These also name products, so they need a possessive: "to my shopping bag". */
const CONTAINER_NOUNS = createWordSet('bag order shop notes groceries');
const BOUNDARY_WORDS = createWordSet('and on onto in into my the our is if add buy get put');
const MAX_LIST_NAME_LENGTH = 3;

/** Reads the mention of a list under any name: "to my Costco list", "on the list called weekend". */
export function readDestination(tokens: readonly Token[], index: number): Span | null {
  const determinerIndex = PREPOSITIONS.has(getWord(tokens, index)) ? index + 1 : index;
  const determiner = getWord(tokens, determinerIndex);
  const nameStart = DETERMINERS.has(determiner) ? determinerIndex + 1 : determinerIndex;
  if (nameStart === index) return null;

  for (let nounIndex = nameStart; nounIndex <= nameStart + MAX_LIST_NAME_LENGTH; nounIndex++) {
    const word = getWord(tokens, nounIndex);
    if (LIST_NOUNS.has(word) || (CONTAINER_NOUNS.has(word) && ['my', 'our'].includes(determiner))) {
      const isNamed = ['called', 'named', 'number'].includes(getWord(tokens, nounIndex + 1)) && determinerIndex > index;
      return { kind: 'destination', tokens: tokens.slice(index, nounIndex + (isNamed ? 3 : 1)) };
    }
    const isToBuyList = word === 'buy' && nameStart > determinerIndex;
    const isInfinitive = word === 'to' && nounIndex > nameStart;
    if (tokens[nounIndex]?.kind !== 'word' || (BOUNDARY_WORDS.has(word) && !isToBuyList) || isInfinitive) break;
  }
  return null;
}
