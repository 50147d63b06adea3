import { isPlural } from '../plurals';
import { isDishModifier } from './compound-names';
import { mergeSpans } from './join-names';
import type { Span } from './span.types';

/** Tells whether the name at `index` is the "chicken" of "make chicken, leek and bacon pie". */
function startsModifierList(spans: readonly Span[], index: number): boolean {
  const [modifier, comma, dish, nextSpan] = spans.slice(index, index + 4);
  if (modifier?.kind !== 'name' || comma?.tokens[0]?.text !== ',' || dish?.kind !== 'name') return false;
  const hasModifierPair = dish.isDish && dish.tokens.slice(1, -2).some(({ word }) => word === 'and' || word === '&');
  const lead = spans.slice(Math.max(0, index - 2), index).findLast(({ kind }) => kind !== 'amount');
  const isCooked = lead ? lead.kind === 'cook' : modifier.food?.aisle === 'meat-fish' && nextSpan?.kind === 'servings';
  return hasModifierPair && isCooked && isDishModifier(modifier) && !isPlural(modifier.tokens.at(-1));
}

/** Merges a dish's name with the food that a comma sets before it. */
export function joinListedModifiers(spans: readonly Span[]): Span[] {
  const result: Span[] = [];
  for (let index = 0; index < spans.length;) {
    const group = spans.slice(index, startsModifierList(spans, index) ? index + 3 : index + 1);
    result.push(...(group.length > 1 ? [mergeSpans(group)] : group));
    index += group.length;
  }
  return result;
}
