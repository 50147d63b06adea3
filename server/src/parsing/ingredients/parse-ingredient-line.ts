import { splitAmount } from '../amounts/split-amount';
import { splitTrailingUnit } from '../amounts/trailing-unit';
import type { Ingredient } from '../parsing.types';
import { indexPhrases, skipPhrase } from '../phrases';
import { isPunctuation, joinTokens, tokenize, trimTokens, type Token } from '../tokens';
import { splitBrackets } from './brackets';
import { readIngredientAmount } from './read-ingredient-amount';
import { splitName } from './split-name';

const LABEL_PHRASES = indexPhrases('(optional|garnish|topping|to serve|to garnish|for serving) :');

function formatNote(tokens: readonly Token[]): string {
  return joinTokens(trimTokens(tokens, isPunctuation));
}

function joinNotes(notes: readonly (string | null)[]): string | null {
  return notes.filter(Boolean).join(', ') || null;
}

/** Reads a line that puts its amount last: "Flour: 200 g", "Eggs (2)". */
function parseNameFirstLine(tokens: readonly Token[]): Ingredient | null {
  const { amount, nameTokens } = splitAmount(tokens);
  const isPlainName = splitName(nameTokens).nameTokens.length === nameTokens.length;
  if (!amount || !isPlainName || nameTokens.some(isPunctuation)) return null;
  return { name: joinTokens(nameTokens), quantity: amount.quantity, unit: amount.unit, note: amount.size };
}

/** Reads one line of a recipe, such as "2 garlic cloves, finely chopped". Preparation and comments become the note. */
export function parseIngredientLine(line: string): Ingredient {
  const tokens = tokenize(line);
  const { outsideTokens, groups } = splitBrackets(tokens);
  const labelEnd = skipPhrase(outsideTokens, 0, LABEL_PHRASES);
  const contentTokens = trimTokens(outsideTokens.slice(labelEnd), token => isPunctuation(token) && token.text !== '~');
  const amount = readIngredientAmount(contentTokens);
  const nameFirstIngredient = amount.end === 0 ? parseNameFirstLine(tokens) : null;
  if (nameFirstIngredient) return nameFirstIngredient;

  const { nameTokens, noteGroups } = splitName(contentTokens.slice(amount.end));
  if (nameTokens.length === 0) return { name: joinTokens(tokens), quantity: null, unit: null, note: null };
  const isCount = amount.quantity !== null && amount.unit === null;
  const named = isCount ? splitTrailingUnit(nameTokens) : { unit: amount.unit, nameTokens };
  return {
    name: joinTokens(named.nameTokens),
    quantity: amount.quantity,
    unit: named.unit,
    note: joinNotes([...amount.notes, ...[...noteGroups, ...groups, outsideTokens.slice(0, labelEnd)].map(formatNote)]),
  };
}
