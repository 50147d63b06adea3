import { LRUCache } from 'lru-cache';
import { ALLERGENS } from '../foods/food.types';
import type { Allergen } from '../foods/food.types';
import { tokenizeWords } from '../foods/text';
import type { Contents, FoodProperty } from './avoidance.types';
import { findClaims } from './claims';
import type { Claim } from './claims';
import { PROPERTIES_BY_TERM } from './property-terms';
import { getNameContents, mergeContents } from './text-contents';

export interface LabelFacts {
  /** What the labels say is or may be present. No claim overrides it. */
  contents: Contents;
  claims: Claim[];
}

/** Splits at the end of a sentence, and before each phrase that starts a new statement within one. */
const STATEMENT_BOUNDARY =
  /[.;\n]|(?=\b(?:may|but|made|produced|packed|does not|doesn['’]t|not suitable)\b)|(?<!\b(?:not|be|guaranteed) )(?=\bfree (?:from|of)\b)|(?<!\b(?:may|not|doesn['’]t|also) )(?=\bcontains?\b)|(?<!\bnot )(?=\bsuitable for\b)/i;

const ABSENCE_STATEMENT = /^\s*(free (from|of)|(does not|doesn['’]t) contain|contains no|made without|suitable for)\b/i;
const TRACE_STATEMENT = /\b(may|traces?|factory|facility|equipment|premises)\b/i;
const UNSUITABLE_STATEMENT = /^\s*not suitable\b|\b(not|cannot|can['’]t)\b.*\bfree\b/i;
const FREE_LIST = /(\band\b|&).*\bfree\W*$/i;
const NEGATED_LIST = /^\s*(no|without)\s/i;

const NO_CONTENTS = mergeContents([]);

function listTermProperties(statement: string): FoodProperty[] {
  const words = tokenizeWords(statement);
  return words.flatMap(
    (word, index) => PROPERTIES_BY_TERM.get(words[index - 1] === 'tree' ? `tree ${word}` : word) ?? [],
  );
}

/** Returns true for a statement in which every term is absent: "free from gluten, egg and soy", "no nuts". */
function isAbsenceStatement(statement: string): boolean {
  if (ABSENCE_STATEMENT.test(statement)) return true;
  const secondWord = tokenizeWords(statement)[1] ?? '';
  const isNegatedList = NEGATED_LIST.test(statement) && (PROPERTIES_BY_TERM.has(secondWord) || secondWord === 'tree');
  const isFreeList = FREE_LIST.test(statement) && !/\b(contains?|traces?)\b/i.test(statement);
  return isNegatedList || isFreeList;
}

function isAllergen(property: FoodProperty): boolean {
  return property === 'wheat' || ALLERGENS.some(allergen => allergen === property);
}

function readStatement(statement: string): LabelFacts {
  const { words, claims } = findClaims(statement);
  if (UNSUITABLE_STATEMENT.test(statement)) {
    const properties: FoodProperty[] = /vegetarian/i.test(statement) ? ['meat'] : listTermProperties(statement);
    return { contents: { ...NO_CONTENTS, properties: new Set(properties) }, claims: [] };
  }
  if (isAbsenceStatement(statement)) {
    return {
      contents: NO_CONTENTS,
      claims: [...claims, { start: 0, end: 0, absentProperties: listTermProperties(statement) }],
    };
  }
  const contents = getNameContents({ words, claims: [] }, null);
  const properties = [...contents.properties].filter(
    property => isAllergen(property) || !TRACE_STATEMENT.test(statement),
  );
  return { contents: { ...contents, properties: new Set(properties) }, claims };
}

/** Catalogues repeat a small number of labels. */
const factsByLabel = new LRUCache<string, LabelFacts[]>({
  max: 10_000,
  memoMethod: label => label.split(STATEMENT_BOUNDARY).map(readStatement),
});

export function readLabels(labels: readonly string[]): LabelFacts {
  const facts = labels.flatMap(label => factsByLabel.memo(label));
  return { contents: mergeContents(facts.map(fact => fact.contents)), claims: facts.flatMap(fact => fact.claims) };
}

/** Returns the allergens that `labels` declare, including "may contain" and "traces of". */
export function getLabelAllergens(labels: readonly string[]): Allergen[] {
  const { properties } = readLabels(labels).contents;
  return ALLERGENS.filter(allergen => properties.has(allergen));
}
