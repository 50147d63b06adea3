import { tokenizeWords } from '../foods/text';
import type { FoodProperty } from './avoidance.types';
import type { Claim } from './claims';
import { findPhrases, indexPhrases } from './phrase-index';
import { DAIRY, GLUTEN, MEAT, VEGAN_ABSENCES } from './property-terms';

const MEAT_NAMES =
  'meat, chicken, beef, pork, duck, lamb, turkey, ham, bacon, mince, burger, sausage, meatball, nugget';
const DAIRY_NAMES = 'dairy, milk, cheese, yoghurt';

function splitNames(names: string): string[] {
  return names.split(',');
}

function combineNames(firstNames: string, secondNames: string): string[] {
  return splitNames(firstNames).flatMap(first => splitNames(secondNames).map(second => `${first} ${second}`));
}

/** Imitations are listed narrowly: mock crab is fish, and mock cream and butter substitutes can hold milk. */
const RANGES: [names: string[], absentProperties: readonly FoodProperty[]][] = [
  [combineNames('mock, faux, fake, plant, beyond, impossible, isnt', MEAT_NAMES), MEAT],
  [combineNames(MEAT_NAMES, 'alternative, substitute, replacement'), MEAT],
  [splitNames('chicken style, beef style, chickn, chickenless, beefless, porkless, gelatine free, agar'), MEAT],
  [combineNames('plant', `${DAIRY_NAMES}, butter, cream`), DAIRY],
  [[...combineNames(DAIRY_NAMES, 'alternative'), 'milk substitute', 'mylk'], DAIRY],
  [
    splitNames(`alpro, bonsoy, califia, daiya, earth balance, gardein, kite hill, miyokos, moo free, moving mountains,
      naturli, nomo, nuttelex, oatly, sheese, swedish glace, tofurky, tofutti, vegenaise, violife, vitalite, vitasoy, vivera`),
    VEGAN_ABSENCES,
  ],
  [splitNames('cauldron, linda mccartney, massel, morningstar, quorn, vegie delights'), MEAT],
  [splitNames('bfree, genius bread, genius loaf, glutino, orgran, schar, udis, flourless, grain free'), GLUTEN],
];

const absentPropertiesByName = indexPhrases(
  RANGES.flatMap(([names, properties]) => names.map(name => [tokenizeWords(name), properties] as const)),
);

/**
 * Returns the claims that an imitation ("mock duck") or a free-from maker ("Violife feta") implies. They cover no
 * words, because the name can also say what the product does contain: Quorn has egg.
 */
export function findRangeClaims(words: readonly string[]): Claim[] {
  return findPhrases(absentPropertiesByName, words)
    .filter(({ start }) => !['not', 'egg'].includes(words[start - 1] ?? ''))
    .map(({ value, start }) => ({ start, end: start, absentProperties: value }));
}
