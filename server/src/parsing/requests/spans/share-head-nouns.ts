import type { Food } from '../../../foods/food.types';
import { findFoodByName } from '../../../foods/lexicon';
import { joinTokens, type Token } from '../../tokens';
import type { NameSpan, Span } from './span.types';

/** Returns the food that `modifier`, which is no food alone, names with the last word of `name`. */
function findVariety(modifier: readonly Token[], name: readonly Token[]): Food | null {
  if (modifier.length === 0 || findFoodByName(joinTokens(modifier))) return null;
  return findFoodByName(joinTokens([...modifier, ...name.slice(-1)]));
}

function createNameSpan(tokens: Token[], food: Food | null): NameSpan {
  return { kind: 'name', tokens, food, isBrand: false, isDish: false };
}

/** Splits "red and green peppers" at its "and". After an amount it stays one item, since the shares are unknown. */
function splitVarieties(span: Span, previousSpan: Span | undefined): Span[] {
  const index = span.tokens.findIndex(({ word }) => word === 'and' || word === '&');
  if (span.kind !== 'name' || index < 1 || previousSpan?.kind === 'amount') return [span];
  const [modifier, name] = [span.tokens.slice(0, index), span.tokens.slice(index + 1)];
  const food = name.length > 1 ? findFoodByName(joinTokens(name)) : null;
  if (!food || !findVariety(modifier, name) || findFoodByName(joinTokens(span.tokens))) return [span];
  const conjunction: Span = { kind: 'and', tokens: span.tokens.slice(index, index + 1) };
  return [createNameSpan(modifier, null), conjunction, createNameSpan(name, food)];
}

/** In "grapes, red, and spring onions", the word at `index` describes the name before it. */
function describesPreviousName(spans: readonly Span[], index: number): boolean {
  const [previousName, modifier] = [spans[index - 2], spans[index]];
  return previousName?.kind === 'name' && findVariety(modifier?.tokens ?? [], previousName.tokens) !== null;
}

/** Gives each variety in "red, green and yellow peppers" the noun that only the last one states. */
export function shareHeadNouns(spans: readonly Span[]): Span[] {
  const result = spans.flatMap((span, index) => splitVarieties(span, spans[index - 1]));
  let lastName: NameSpan | null = null;
  let isCoordinated = false;
  for (const [index, span] of [...result.entries()].reverse()) {
    if (span.kind === 'and') isCoordinated = true;
    if (['and', 'separator', 'amount'].includes(span.kind)) continue;
    const isModifier = ['name', 'filler'].includes(span.kind) && isCoordinated && !describesPreviousName(result, index);
    const variety = isModifier && lastName ? findVariety(span.tokens, lastName.tokens) : null;
    if (variety && lastName) {
      result[index] = createNameSpan([...span.tokens, ...lastName.tokens.slice(-1)], variety);
    } else {
      lastName = span.kind === 'name' && span.food && span.tokens.length > 1 ? span : null;
      isCoordinated = false;
    }
  }
  return result;
}
