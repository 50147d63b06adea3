import type { Diet } from '../avoidance/avoidance.types';
import { PROPERTIES_BY_TERM } from '../avoidance/property-terms';
import { findFoodByName } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { Restriction } from './recipe-change.types';

const DIET_PATTERNS: [Diet, RegExp][] = [
  ['vegan', /\b(vegan(s|i[sz]e)?|plant based|no animal products)\b/g],
  ['vegetarian', /\b(veg[aei]?t[ae]r[ie]ans?|veggie|vego|meatless|meatfree)\b/g],
  ['pescatarian', /\b(pesc[ae]tarians?)\b/g],
  ['gluten-free', /\b(gf|glutenfree|(glutten|glutin|glutan) free|co?eliacs?)\b/g],
  ['dairy-free', /\b(df|dairyfree|diary free|non dairy)\b/g],
];

const DIETS_BY_TERM = new Map<string, Diet>([
  ['meat', 'vegetarian'],
  ['gluten', 'gluten-free'],
  ['wheat', 'gluten-free'],
  ['dairy', 'dairy-free'],
  ['lactose', 'dairy-free'],
  ['pork', 'no-pork'],
]);

/** In "without X" these mean everything that contains X. Any other food means only the ingredient itself. */
const GROUP_TERMS = new Set([
  ...DIETS_BY_TERM.keys(),
  'egg',
  'nut',
  'tree nut',
  'peanut',
  'soy',
  'soya',
  'sesame',
  'shellfish',
  'seafood',
]);

const TERM = String.raw`(?:tree )?\w+`;
const TERM_LIST = String.raw`(?<terms>${TERM}(?:(?:,| and| or|, and) ${TERM})*)`;

const TERM_LIST_PATTERNS = [
  new RegExp(String.raw`\b(?:(?:allergic|intolerant|allergy) to|free (?:from|of)|cant (?:eat|have)) ${TERM_LIST}`, 'g'),
  new RegExp(String.raw`\b${TERM_LIST} (?:free|allergy|allergies|intolerant|intolerance)\b(?! range)`, 'g'),
  /\b(?<terms>egg|nut)less\b/g,
];

function toRestriction(term: string): Restriction | null {
  const value = tokenizeWords(term).join(' ');
  const diet = DIETS_BY_TERM.get(value);
  if (diet) return { kind: 'diet', value: diet };
  return PROPERTIES_BY_TERM.has(value) || findFoodByName(value) ? { kind: 'allergy', value } : null;
}

/** Returns the restriction that removing `target` implies, as for "without gluten". */
export function findGroupRestriction(target: string): Restriction | null {
  return GROUP_TERMS.has(tokenizeWords(target).join(' ')) ? toRestriction(target) : null;
}

export interface RestrictionMatches {
  restrictions: Restriction[];
  /** The text without the phrases that state a restriction. */
  remainingText: string;
}

/** Finds diets ("vegan", "gluten and dairy free") and allergies ("allergic to nuts") in lower-case `text`. */
export function extractRestrictions(text: string): RestrictionMatches {
  const restrictions: Restriction[] = [];
  let remainingText = text;
  for (const [value, pattern] of DIET_PATTERNS) {
    remainingText = remainingText.replace(pattern, () => {
      restrictions.push({ kind: 'diet', value });
      return '';
    });
  }
  for (const pattern of TERM_LIST_PATTERNS) {
    remainingText = remainingText.replace(pattern, (phrase, termList: string) => {
      const terms = termList.split(/,? (?:and|or) |, /);
      const found = terms.flatMap(term => toRestriction(term) ?? []);
      restrictions.push(...found);
      return found.length > 0 ? terms.filter(term => !toRestriction(term)).join(' ') : phrase;
    });
  }
  return { restrictions, remainingText };
}
