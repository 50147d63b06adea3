import { readAmount } from '../amounts/read-amount';
import type { Ingredient } from '../parsing.types';
import { isPunctuation, joinTokens, tokenize, trimTokens } from '../tokens';
import { skipPreparation } from './preparation-words';

/** Reads one line of a recipe, such as "2 garlic cloves, finely chopped". */
export function parseIngredientLine(line: string): Ingredient {
  const tokens = tokenize(line);
  const amount = readAmount(tokens, 0);
  const nameStart = skipPreparation(tokens, amount?.end ?? 0);
  const noteStart = tokens.findIndex(({ text }, index) => index > nameStart && ',('.includes(text));
  const nameEnd = noteStart === -1 ? tokens.length : noteStart;
  const notes = [tokens.slice(amount?.end ?? 0, nameStart), tokens.slice(nameEnd)].map(part =>
    joinTokens(trimTokens(part, isPunctuation)),
  );
  return {
    name: joinTokens(tokens.slice(nameStart, nameEnd)) || joinTokens(tokens),
    quantity: amount?.quantity ?? null,
    unit: amount?.unit ?? null,
    note: [amount?.size, ...notes].filter(Boolean).join(', ') || null,
  };
}
