import { findFoodByName, isEdible, isKindOf } from '../../../foods/lexicon';
import { isListedWord } from '../../../foods/spelling';
import { isAdjective } from '../../adjectives';
import { getWord, joinTokens } from '../../tokens';
import { isPlural } from '../plurals';
import {
  COMPOUND_RULES,
  EVERYDAY_NAMES,
  FLAVOUR_PAIRS,
  FLAVOURING_NAMES,
  FORM_NAMES,
  LINKING_ADJECTIVES,
  SINGLE_FLAVOUR_PRODUCTS,
} from '../vocabulary/compounds';
import { areFlavoursOf, getNameKey } from './flavour-pairs';
import type { NameSpan } from './span.types';

export interface NameContext {
  /** The run of names comes with servings or a verb of cooking. */
  isCooked: boolean;
  /** Punctuation or line breaks already delimit the items, so adjacent names are probably one item. */
  isDelimited: boolean;
  followsCorrection: boolean;
}

const FLAVOURED_AISLES = ['snacks', 'pet'];
const DISH_MODIFIER_AISLES = ['produce', 'meat-fish', 'herbs-spices', 'deli'];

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

function isFlavour(key: string): boolean {
  return COMPOUND_RULES.some(({ modifiers }) => modifiers.has(key));
}

function isFlavouredProduct(key: string): boolean {
  return COMPOUND_RULES.some(({ products }) => products.has(key));
}

function isFlavourOf(modifierKey: string, productKey: string): boolean {
  return COMPOUND_RULES.some(({ products, modifiers }) => products.has(productKey) && modifiers.has(modifierKey));
}

/** "Cheddar cheese", "penne pasta". */
function isKindOfName({ food: left }: NameSpan, { food: right }: NameSpan): boolean {
  return left !== null && right !== null && left !== right && isKindOf(left.id, right.id);
}

/** "Kleenex tissues" and "Ben and Jerry's cookie dough", but not "Kleenex milk". */
function isBrandOf(brand: NameSpan, product: NameSpan): boolean {
  if (!brand.food || !product.food || brand.food.aisle === product.food.aisle) return true;
  const isUnbranded = EVERYDAY_NAMES.has(getNameKey(product)) || product.food.aisle === 'produce';
  return !isUnbranded && /['’]s$/.test(joinTokens(brand.tokens));
}

export function isDishModifier(name: NameSpan): boolean {
  return DISH_MODIFIER_AISLES.includes(name.food?.aisle ?? '') || isFlavour(getNameKey(name));
}

/** A starch describes a dish only after another food: "sausage and rice casserole". */
function isDishComponent(name: NameSpan): boolean {
  return isDishModifier(name) || name.food?.aisle === 'pasta-rice';
}

/** Pairs that are two items even where punctuation separates the others: "milk bread", "lettuce cucumber". */
function isUnlikelyCompound(left: NameSpan, right: NameSpan): boolean {
  const leftKey = getNameKey(left);
  if (EVERYDAY_NAMES.has(leftKey) && (EVERYDAY_NAMES.has(getNameKey(right)) || ['milk', 'bread'].includes(leftKey)))
    return true;
  if (!left.food || !right.food) return false;
  const isProducePair = left.food.aisle === 'produce' && right.food.aisle === 'produce' && !isSingularOfCountNoun(left);
  return isProducePair || (!isEdible(left.food) && isEdible(right.food));
}

/** A name of several words is complete before milk or eggs ("corn flakes milk"), unless it is a sweet or a nut. */
function endsBeforeMilkOrEggs({ tokens, food }: NameSpan, right: NameSpan): boolean {
  if (!food || tokens.length === 1 || ['dairy-eggs', 'snacks'].includes(food.aisle)) return false;
  return ['milk', 'eggs'].includes(right.food?.id ?? '');
}

/** Decides for two adjacent known names, where `head` is the last name of the compound that starts with `right`. */
function isKnownCompound(
  left: NameSpan,
  right: NameSpan,
  head: NameSpan,
  { isCooked, isDelimited }: NameContext,
): boolean {
  if (endsBeforeMilkOrEggs(left, right)) return false;
  // Two brands of one food are a maker and its line: "Haribo Starmix".
  if (left.isBrand && right.isBrand) return isDelimited && left.food === right.food;
  if (left.isBrand) return isDelimited || isBrandOf(left, right);
  if (left.tokens.every(({ word }) => isAdjective(word) || word === 'and')) return true;
  if (endsInPlural(left)) return false;
  const [leftKey, rightKey] = [getNameKey(left), getNameKey(right)];
  if (FORM_NAMES.has(rightKey) || isFlavourOf(leftKey, rightKey) || isFlavourOf(leftKey, getNameKey(head))) return true;
  if (isCooked) return isDishModifier(left) || (isDelimited && !EVERYDAY_NAMES.has(leftKey));
  if (isKindOfName(left, right)) return true;
  if (right.isDish && !right.food) return isDishModifier(left);
  return isDelimited && !isUnlikelyCompound(left, right);
}

/** Decides for a known name before unknown words: "nappies size 4", but not "apples firelighters". */
function takesSuffix(left: NameSpan, suffix: readonly NameSpan[], { isDelimited }: NameContext): boolean {
  return (
    isDelimited ||
    left.isBrand ||
    !endsInPlural(left) ||
    suffix.some(isAdjectiveSpan) ||
    /\d/.test(getNameKey(...suffix))
  );
}

/** Decides for two known names with `next` between them: "lemon flavoured water", but not "milk frozen peas". */
function isLinkedCompound(left: NameSpan, next: NameSpan, { isCooked, isDelimited }: NameContext): boolean {
  if (LINKING_ADJECTIVES.has(getNameKey(next))) return true;
  if (endsInPlural(left)) return false;
  if (isCooked && isDishModifier(left)) return true;
  return isDelimited && !isAdjectiveSpan(next) && !EVERYDAY_NAMES.has(getNameKey(left));
}

/** Tells whether `left` belongs to the name `rest` that directly follows it. */
export function isCompound(left: NameSpan, rest: readonly NameSpan[], context: NameContext): boolean {
  const [next] = rest;
  if (!next || next.tokens[0]?.isAttached) return true;
  const hasKnownName = rest.some(isKnownName);

  if (!isKnownName(left)) {
    // An unknown plural is an item of its own, unless it is a maker's name: "Kelloggs cornflakes".
    const isMaker = /^\p{Lu}/u.test(joinTokens(left.tokens)) || isListedWord(getWord(left.tokens, 0));
    return !hasKnownName || context.isDelimited || !endsInPlural(left) || isMaker;
  }
  if (!hasKnownName) return takesSuffix(left, rest, context);
  return isKnownName(next)
    ? isKnownCompound(left, next, rest.at(-1) ?? next, context)
    : isLinkedCompound(left, next, context);
}

function isMinorFlavour(name: NameSpan): boolean {
  const key = getNameKey(name);
  return isFlavour(key) && !endsInPlural(name) && !EVERYDAY_NAMES.has(key);
}

/** Tells whether "`first` and `second`" is the flavour of `product`, as in "salt and pepper squid". */
export function isFlavourPairOf(first: NameSpan, second: NameSpan, product: NameSpan): boolean {
  const productKey = getNameKey(product);
  if (areFlavoursOf([first, second], productKey)) return true;
  const isFlavoured = isFlavouredProduct(productKey);
  if (isFlavoured && isSingularOfCountNoun(first) && !endsInPlural(second)) return true;
  if (isFlavoured && !SINGLE_FLAVOUR_PRODUCTS.has(productKey) && [first, second].every(isMinorFlavour)) return true;
  const isSeasonedMeat = product.food?.aisle === 'meat-fish' && second.food?.aisle !== 'dairy-eggs';
  const isOtherProduct = product.tokens.length === 1 && !EVERYDAY_NAMES.has(productKey) && !isFlavour(productKey);
  const isPlausible =
    isFlavoured || FLAVOURED_AISLES.includes(product.food?.aisle ?? '') || isOtherProduct || isSeasonedMeat;
  return isPlausible && FLAVOUR_PAIRS.has(getNameKey(first, second));
}

/** Tells whether "`left` and `rest`" is one name: "leek and potato soup", but not "milk and orange juice". */
export function isCoordinatedCompound(left: NameSpan, rest: readonly NameSpan[], { isCooked }: NameContext): boolean {
  const [next] = rest;
  const isUnknownWord = (name: NameSpan) =>
    name.tokens[0]?.kind === 'word' && !isKnownName(name) && !isAdjectiveSpan(name) && !endsInPlural(name);
  const isBrandPair = next !== undefined && isUnknownWord(left) && isUnknownWord(next) && rest.some(isKnownName);
  if (isBrandPair || isAdjectiveSpan(left)) return true;
  if (next && rest.length > 1 && areFlavoursOf([left, next], getNameKey(...rest.slice(1)))) return true;
  const leftKey = getNameKey(left);
  const words = getNameKey(...rest).split(' ');
  return words.slice(1).some((_, index) => {
    const [secondKey, productKey] = [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')];
    if (FLAVOUR_PAIRS.has(`${leftKey} ${secondKey}`)) return true;
    if (endsInPlural(left)) return false;
    if (SINGLE_FLAVOUR_PRODUCTS.has(productKey)) return false;
    const isSecondModifier = isFlavour(secondKey) || (next !== undefined && rest.length > 1 && isDishComponent(next));
    if (isCooked) return isDishModifier(left) && isSecondModifier && rest.some(({ isDish }) => isDish);
    if (isSingularOfCountNoun(left) && (isFlavourOf(leftKey, productKey) || areFlavoursOf([left], productKey)))
      return isFlavour(secondKey) || (rest.length > 1 && !isAdjective(secondKey));
    // "Spinach and tomato sauce" is two items because tomato sauce is a product by itself.
    const isRarelyApart =
      FLAVOURING_NAMES.has(leftKey) || (!EVERYDAY_NAMES.has(leftKey) && !findFoodByName(words.join(' ')));
    return isRarelyApart && isFlavourOf(leftKey, productKey) && isFlavourOf(secondKey, productKey);
  });
}
