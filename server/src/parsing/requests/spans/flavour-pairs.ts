import { isKindOf } from '../../../foods/lexicon';
import { tokenizeWords } from '../../../foods/text';
import { joinTokens } from '../../tokens';
import { isPlural } from '../plurals';
import { PAIRED_FLAVOUR_RULES, SNACK_FLAVOURS } from '../vocabulary/flavours';
import type { NameSpan, Span } from './span.types';

const SNACK_UNITS = ['bag', 'pack', 'tube'];

export function getNameKey(...names: readonly NameSpan[]): string {
  return tokenizeWords(names.map(({ tokens }) => joinTokens(tokens)).join(' ')).join(' ');
}

/** Tells whether each of `flavours` is a kind of food that `productKey` is made with: "pork" and "prawn" for "wontons". */
export function areFlavoursOf(flavours: readonly NameSpan[], productKey: string): boolean {
  if (flavours.some(({ tokens, isBrand }) => isBrand || isPlural(tokens.at(-1)))) return false;
  const words = productKey.split(' ');
  return PAIRED_FLAVOUR_RULES.some(
    ({ products, aisles, ancestorIds }) =>
      words.some((_, index) => products.has(words.slice(index).join(' '))) &&
      flavours.every(
        ({ food }) => food && (aisles.includes(food.aisle) || ancestorIds.some(id => isKindOf(food.id, id))),
      ),
  );
}

/** Reads "crisps salt and vinegar" or "two bags of cheese and onion" at `index`, which are four spans. */
function readSnackFlavour(spans: readonly Span[], index: number): Span[] | null {
  const [lead, first, connector, second, nextSpan] = spans.slice(index, index + 5);
  if (!lead || first?.kind !== 'name' || connector?.kind !== 'and' || second?.kind !== 'name') return null;
  const endsInSnack = nextSpan?.kind === 'name' && nextSpan.food?.aisle === 'snacks';
  if (endsInSnack || isPlural(second.tokens.at(-1)) || !SNACK_FLAVOURS.has(getNameKey(first, second))) return null;
  const tokens = [first, connector, second].flatMap(span => span.tokens);
  if (lead.kind === 'amount' && SNACK_UNITS.includes(lead.amount.unit ?? '') && nextSpan?.kind !== 'name')
    return [lead, { ...second, tokens }];
  if (lead.kind !== 'name' || (lead.food?.aisle !== 'snacks' && lead.food?.id !== 'chips')) return null;
  // The product goes last, where the lexicon looks for the head noun.
  const productTokens = lead.tokens.map((token, offset) => (offset === 0 ? { ...token, isAttached: false } : token));
  return [{ ...lead, tokens: lead.isBrand ? [...lead.tokens, ...tokens] : [...tokens, ...productTokens] }];
}

/** Joins a snack's flavour that no product follows. Without the snack or its bag, "salt and vinegar" is two items. */
export function joinSnackFlavours(spans: readonly Span[]): Span[] {
  const result: Span[] = [];
  for (let index = 0; index < spans.length;) {
    const joinedSpans = readSnackFlavour(spans, index);
    result.push(...(joinedSpans ?? spans.slice(index, index + 1)));
    index += joinedSpans ? 4 : 1;
  }
  return result;
}
