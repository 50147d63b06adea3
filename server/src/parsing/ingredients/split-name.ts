import { isAdjective } from '../adjectives';
import { readMeasure } from '../amounts/read-amount';
import { hasPhraseAt, indexPhrases, skipPhrase } from '../phrases';
import { getWord, isPunctuation, trimTokens, type Token } from '../tokens';
import { skipPreparation } from './preparation-words';

export interface NameSplit {
  nameTokens: Token[];
  noteGroups: Token[][];
}

const COMMENT_PHRASES =
  indexPhrases(`for, to, as, plus, such as, like, at room temperature, room temperature, preferably, optional,
  if, about, approximately, approx, or (more|to taste|as|so|less|other|any|use|a|an|your), from (a|an|the|about), see, weighing,
  (of|) your choice, of choice, (mixed|dissolved|blended|combined|tossed) (with|in), in (all|total|one piece), each, per, *, :, ;`);
const SIZE_PHRASES = indexPhrases(`(very|extra|) (small|large|big), medium, extra-large, lg, md, med, sm, thin, thick,
  (small|medium|large|good) (size|sized), (medium-size|medium-sized|good-sized|medium-large), (small|medium) (to|or) (medium|large)`);
const NUMBERED_PRODUCT_WORDS = ['%', 'percent'];

function startsComment(tokens: readonly Token[], index: number, nameTokens: readonly Token[]): boolean {
  const token = tokens[index];
  const hasNoun = nameTokens.some(({ word, kind }) => kind === 'word' && !isAdjective(word));
  if (!token || !hasNoun || getWord(tokens, index - 1) === 'ready') return false;
  const isDash = '-–—'.includes(token.text) && !token.isAttached;
  const isAlternativeAmount =
    ['or', 'and', '+'].includes(token.word) &&
    tokens[index + 1]?.kind === 'number' &&
    !NUMBERED_PRODUCT_WORDS.includes(getWord(tokens, index + 2));
  const isMeasure = token.kind === 'number' && readMeasure(tokens, index) !== null;
  return (
    token.text === ',' || isDash || isAlternativeAmount || isMeasure || hasPhraseAt(tokens, index, COMMENT_PHRASES)
  );
}

/** Tells whether the preparation that ends at `end` follows the name ("onion sliced into rings") instead of preceding it. */
function isTrailingPreparation(tokens: readonly Token[], end: number): boolean {
  const nextToken = tokens[end];
  return (
    !nextToken ||
    isPunctuation(nextToken) ||
    /^(in|into|to|with|for|and|on|at|thin|fine|off|up|\w+ly|\w+wise)$/.test(nextToken.word)
  );
}

const MAX_NAME_TOKEN_COUNT = 40;

/** Separates the name of an ingredient from its size, preparation and comment. */
export function splitName(tokens: readonly Token[]): NameSplit {
  const nameTokens: Token[] = [];
  const noteGroups: Token[][] = [];
  let index = skipPhrase(tokens, 0, SIZE_PHRASES);
  if (index > 0) noteGroups.push(tokens.slice(0, index));
  while (
    index < tokens.length &&
    nameTokens.length < MAX_NAME_TOKEN_COUNT &&
    !startsComment(tokens, index, nameTokens)
  ) {
    const preparationEnd = skipPreparation(tokens, index);
    if (preparationEnd === index) {
      nameTokens.push(...tokens.slice(index, ++index));
      continue;
    }
    if (nameTokens.length > 0 && isTrailingPreparation(tokens, preparationEnd)) break;
    noteGroups.push(tokens.slice(index, preparationEnd));
    index = preparationEnd;
  }
  return { nameTokens: trimTokens(nameTokens, isPunctuation), noteGroups: [...noteGroups, tokens.slice(index)] };
}
