import { hasPhraseAt, indexPhrases, skipPhrase } from '../phrases';
import { getWord, isPunctuation, trimTokens, type Token } from '../tokens';
import { addPieceMeasure } from './multipacks';
import { isGradeNumber } from './name-numbers';
import { readAmount, type AmountMatch } from './read-amount';
import { isContainerUnit } from './unit-names';

export interface AmountSplit {
  amount: AmountMatch | null;
  nameTokens: Token[];
}

const MAX_TRAILING_TOKEN_COUNT = 9;
export const MULTIPLIER_PHRASES = indexPhrases('x, ×, *, times, qty (:|), quantity (:|)');
const ARTICLE_PHRASES = indexPhrases('a, an');

/** A number after one of these continues the name: "half and half", "shampoo 2 in 1". */
const NAME_CONNECTORS = ['and', '&', 'n', 'in', 'of'];

function splitTrailingAmount(tokens: readonly Token[]): AmountSplit | null {
  for (let index = Math.max(1, tokens.length - MAX_TRAILING_TOKEN_COUNT); index < tokens.length; index++) {
    const amount = readAmount(tokens, skipPhrase(tokens, index, MULTIPLIER_PHRASES));
    const isLoneArticle = hasPhraseAt(tokens, index, ARTICLE_PHRASES) && index === tokens.length - 1;
    if (
      !amount ||
      isLoneArticle ||
      NAME_CONNECTORS.includes(getWord(tokens, index - 1)) ||
      isGradeNumber(tokens, index)
    )
      continue;
    const nameTokens = trimTokens(tokens.slice(0, index), isPunctuation);
    if (tokens.slice(amount.end).every(isPunctuation) && nameTokens.length > 0) return { amount, nameTokens };
  }
  return null;
}

function splitLeadingAmount(tokens: readonly Token[]): AmountSplit | null {
  const amount = readAmount(tokens, getWord(tokens, 0) === 'x' ? 1 : 0);
  if (!amount) return null;
  const nameTokens = tokens.slice(amount.end);
  if (!nameTokens.every(isPunctuation)) return { amount, nameTokens };
  // In "3 cloves" and "6 rolls" the unit word is the name.
  const unitToken = tokens.findLast(({ kind }) => kind === 'word');
  return amount.unit && unitToken ? { amount: { ...amount, unit: null }, nameTokens: [unitToken] } : null;
}

/** Combines the two amounts of "2 milk 2 l", "500 g mince x2" or "2 cola 6 pack". */
export function combineAmounts(leading: AmountMatch, trailing: AmountMatch): AmountMatch {
  if (!leading.unit || !trailing.unit) {
    const quantity = leading.quantity * trailing.quantity;
    return { ...leading, quantity, unit: leading.unit ?? trailing.unit, size: leading.size ?? trailing.size };
  }
  const [container, contents] =
    isContainerUnit(trailing.unit) && !isContainerUnit(leading.unit) ? [trailing, leading] : [leading, trailing];
  const size = contents.size ?? addPieceMeasure(container.size, `${contents.quantity} ${contents.unit}`);
  return { ...container, size, end: leading.end };
}

/** Separates the name of one item from the amount before or after it. */
export function splitAmount(tokens: readonly Token[]): AmountSplit {
  const first = splitLeadingAmount(tokens) ?? splitTrailingAmount(tokens);
  const second = first && splitTrailingAmount(first.nameTokens);
  if (first?.amount && second?.amount) return { ...second, amount: combineAmounts(first.amount, second.amount) };
  return first ?? { amount: null, nameTokens: [...tokens] };
}
