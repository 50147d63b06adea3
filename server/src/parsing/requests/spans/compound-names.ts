import { isEdible, isKindOf } from '../../../foods/lexicon';
import { tokenizeWords } from '../../../foods/text';
import { isAdjective } from '../../adjectives';
import { joinTokens } from '../../tokens';
import { isPlural } from '../plurals';
import { COMPOUND_RULES, EVERYDAY_NAMES, FLAVOUR_PAIRS, FORM_NAMES } from '../vocabulary/compounds';
import type { NameSpan } from './span.types';

export interface NameContext {
  /** The run of names comes with servings or a verb of cooking. */
  isCooked: boolean;
  /** Punctuation or line breaks already delimit the items, so adjacent names are probably one item. */
  isDelimited: boolean;
}

const DISH_MODIFIER_AISLES = ['produce', 'meat-fish', 'herbs-spices', 'deli'];

function getKey(spans: readonly NameSpan[]): string {
  return tokenizeWords(spans.map(({ tokens }) => joinTokens(tokens)).join(' ')).join(' ');
}

export function isKnownName({ food, isDish }: NameSpan): boolean {
  return food !== null || isDish;
}

function endsInPlural({ tokens }: NameSpan): boolean {
  return isPlural(tokens.at(-1));
}

function isAdjectiveSpan({ tokens, food }: NameSpan): boolean {
  return !food && tokens.every(({ word }) => isAdjective(word));
}

/** A shopper writes "apples", so "apple" before another food is a modifier. */
function isSingularOfCountNoun(name: NameSpan): boolean {
  return !endsInPlural(name) && /[^su]s$/.test(name.food?.name ?? '');
}

function isFlavourOf(modifierKey: string, productKey: string): boolean {
  return COMPOUND_RULES.some(({ products, modifiers }) => products.has(productKey) && modifiers.has(modifierKey));
}

function isSameKind({ food: left }: NameSpan, { food: right }: NameSpan): boolean {
  return (
    left !== null &&
    right !== null &&
    (isKindOf(left.id, right.id) || (isKindOf(right.id, left.id) && left.aisle === right.aisle))
  );
}

function isDishModifier(name: NameSpan): boolean {
  const key = getKey([name]);
  return (
    DISH_MODIFIER_AISLES.includes(name.food?.aisle ?? '') || COMPOUND_RULES.some(({ modifiers }) => modifiers.has(key))
  );
}

/** Decides for two known names, where `rest` is the name that starts with `right`. */
function isKnownCompound(left: NameSpan, right: NameSpan, rest: readonly NameSpan[], context: NameContext): boolean {
  const [leftKey, rightKey] = [getKey([left]), getKey([right])];
  if (left.isBrand)
    return !right.isBrand && (isSameKind(left, right) || context.isDelimited || left.food?.aisle === right.food?.aisle);
  if (endsInPlural(left)) return false;
  if (FORM_NAMES.has(rightKey) || isFlavourOf(leftKey, rightKey) || isFlavourOf(leftKey, getKey(rest.slice(-1))))
    return true;
  if (context.isCooked) return isDishModifier(left) || (!EVERYDAY_NAMES.has(leftKey) && context.isDelimited);
  if (left.food && right.food && isKindOf(left.food.id, right.food.id) && leftKey !== rightKey) return true;
  if (right.isDish && !right.food) return isDishModifier(left);
  const isEverydayPair =
    EVERYDAY_NAMES.has(leftKey) && (EVERYDAY_NAMES.has(rightKey) || ['milk', 'bread'].includes(leftKey));
  const isMixedKind = left.food && right.food && !isEdible(left.food) && isEdible(right.food);
  return context.isDelimited && !isEverydayPair && !isMixedKind;
}

/** Tells whether `left` belongs to the name `rest` that directly follows it. */
export function isCompound(left: NameSpan, rest: readonly NameSpan[], context: NameContext): boolean {
  const [next] = rest;
  if (!next || next.tokens[0]?.isAttached) return true;
  const knownName = rest.find(isKnownName);
  if (!isKnownName(left))
    return !knownName || !endsInPlural(left) || context.isDelimited || /^\p{Lu}/u.test(joinTokens(left.tokens));
  if (!knownName)
    return (
      !endsInPlural(left) ||
      left.isBrand ||
      context.isDelimited ||
      rest.some(isAdjectiveSpan) ||
      /\d/.test(getKey(rest))
    );
  if (knownName === next) return isKnownCompound(left, next, rest, context);
  // Words stand between two foods: "lemon flavoured water", but "milk frozen peas".
  const isDescribed =
    /^(flavoured|flavour|scented|free|style|coated|covered|filled|stuffed|glazed|infused|based)$/.test(getKey([next]));
  const isLoose = context.isDelimited && !isAdjectiveSpan(next);
  return (
    isDescribed ||
    ((isLoose || (context.isCooked && isDishModifier(left))) &&
      !endsInPlural(left) &&
      !EVERYDAY_NAMES.has(getKey([left])))
  );
}

/** Tells whether "`left` and `rest`" is one name: "leek and potato soup", but not "milk and orange juice". */
export function isCoordinatedCompound(left: NameSpan, rest: readonly NameSpan[], context: NameContext): boolean {
  if (isAdjectiveSpan(left)) return true;
  const leftKey = getKey([left]);
  const words = getKey(rest).split(' ');
  return words.slice(1).some((_, index) => {
    const [secondKey, productKey] = [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')];
    if (FLAVOUR_PAIRS.has(`${leftKey} ${secondKey}`)) return true;
    if (endsInPlural(left)) return false;
    if (context.isCooked)
      return (
        isDishModifier(left) &&
        rest.some(({ isDish }) => isDish) &&
        COMPOUND_RULES.some(({ modifiers }) => modifiers.has(secondKey))
      );
    const isFlavourPair = isFlavourOf(leftKey, productKey) && isFlavourOf(secondKey, productKey);
    return (
      isFlavourPair &&
      (isSingularOfCountNoun(left) ||
        /^(mango|ginger|mint|vanilla|caramel|cinnamon|rhubarb|pineapple|pumpkin|coconut)$/.test(leftKey))
    );
  });
}
