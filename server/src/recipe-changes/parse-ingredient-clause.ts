import { findFoodByName, findFoodMentions } from '../foods/lexicon';
import { correctSpelling } from '../foods/spelling';
import { tokenizeWords } from '../foods/text';
import { GOALS } from './goals';
import { LESS_FACTOR, MORE_FACTOR } from './ingredient-changes';
import { findGroupRestriction } from './parse-restrictions';
import type { RecipeChange } from './recipe-change.types';

const TARGET_NOISE =
  /^((all|of|the|some|any|my|in|on|out|amount)\b ?)+| (in|to|from|on|into) (it|this|top|the (recipe|dish|mix|sauce))$| (in|out|instead|altogether|(by|in) half)$/g;

const SPICIER =
  /\b(spicier|hotter|not (spicy|hot) enough|too mild|(more|extra|add( some| a)?|give it (a|some)|turn up the) (spice|spicy|heat|hot|kick)|spice (it|this|things) up|^(make (it|this) )?(really |very )?(spicy|hot|fiery))$/;
const MILDER =
  /\b(milder|mild|(kid|child|toddler) friendly|(less|not( so| as| too)?|too|no|non) (spicy|hot|heat|spice)|(tone|turn) (it )?down( the (heat|spice))?|(reduce|cut|lower) the (heat|spice|spiciness))$/;

/** Flavour adjectives, each with the food whose amount it describes. */
const FOODS_BY_ADJECTIVE = Object.entries({
  cheese: /\bchees(y|ier)\b/,
  cream: /\bcream(y|ier)\b/,
  garlic: /\bgarlick(y|ier)\b/,
  lemon: /\blemon(y|ier)\b/,
  oil: /\b(oily|greasy)\b/,
  salt: /\bsalt(y|ier)\b/,
  sugar: /\bsweet(er)?$/,
});

type ClauseRule = [pattern: RegExp, createChanges: (first: string, second: string) => RecipeChange[]];

function cleanTarget(text: string): string {
  return correctSpelling(text.trim().replace(TARGET_NOISE, '').trim());
}

/** Splits "peas, ham and mint", but not a food whose name holds "and". */
function splitTargets(text: string): string[] {
  const targets = findFoodByName(cleanTarget(text)) ? [text] : text.split(/,? (?:and|or) |, /);
  return targets.map(cleanTarget).filter(Boolean);
}

function createSwaps(target: string, replacement: string): RecipeChange[] {
  const [first = '', ...others] = splitTargets(replacement);
  return [
    ...splitTargets(target).map(name => ({ type: 'swap' as const, target: name, replacement: first })),
    ...others.map(text => ({ type: 'add' as const, text })),
  ];
}

function createRemovals(text: string, type: 'remove' | 'substitute' = 'remove'): RecipeChange[] {
  return splitTargets(text).map(target => {
    const restriction = findGroupRestriction(target);
    return restriction ? { type: 'restrict', restriction } : { type, target };
  });
}

function scaleBy(factor: number): ClauseRule[1] {
  return text => splitTargets(text).map(target => ({ type: 'scale', target, factor }));
}

/** The first matching rule applies. */
const CLAUSE_RULES: ClauseRule[] = [
  [SPICIER, () => [{ type: 'heat', direction: 'spicier' }]],
  [MILDER, () => [{ type: 'heat', direction: 'milder' }]],
  [
    /^(?:substitute|sub)(?: in)? (?!the |out )(.+) for (.+)$/,
    (replacement, target) => createSwaps(target, replacement),
  ],
  [
    /^((?:swap|switch|replace|change) .+? (?:for|with|to) .+?)(?:,| and|, and) (.+ (?:for|with|to) .+)$/,
    (firstSwap, secondSwap) => [firstSwap, `swap ${secondSwap}`].flatMap(parseIngredientClause),
  ],
  [/^(?:swap|switch|replace|change|exchange|trade|substitute|sub) (.+?) (?:for|with|to|by) (.+)$/, createSwaps],
  [/^(.+?) ?(?:>|=>|→) ?(.+)$/, createSwaps],
  [/^cut (.+) (?:in|by) half$/, scaleBy(LESS_FACTOR)],
  [/^what (?:can|could|should) (?:i|we) use (?:instead of|for) (.+)$/, text => createRemovals(text, 'substitute')],
  [/^instead of (.+?),? (?:use|add|put|try) (.+)$/, createSwaps],
  [
    /^(?:(?:make (?:it|this) )?(?:use|using|add|put|with) )?(.+?),? (?:instead of|in place of|rather than|not) (.+)$/,
    (replacement, target) => createSwaps(target, replacement),
  ],
  [
    /^(?:use|using) (?!less|fewer|more|extra|half|double|twice)(.+?) for (.+)$/,
    (replacement, target) => createSwaps(target, replacement),
  ],
  [/^(?:use |add |with )?(?:double|twice(?: as much)?) (.+)$/, scaleBy(2)],
  [/^triple (.+)$/, scaleBy(3)],
  [
    /^(?:(?:make (?:it|this) )?(?:use|add|put(?: in)?|with|needs) )?(?:some )?(?:more|extra|increase|lots(?: more)?|loads|plenty|not enough) (.+)$/,
    scaleBy(MORE_FACTOR),
  ],
  [
    /^(?:(?:make (?:it|this) )?(?:use|add|put(?: in)?|with) )?(?:less|fewer|reduce|lower|decrease|halve|half(?: as much)?|cut (?:down|back)|(?:go )?(?:easy|light) on|(?:theres |its )?too (?:much|many)|not (?:so|as) (?:much|many)) (.+)$/,
    scaleBy(LESS_FACTOR),
  ],
  [
    /^(?:(?:dont|do not) have|(?:have|got) no|(?:im |were |am |are |ran |run )?out of|replace|swap|substitute(?: for)?) (.+)$/,
    text => createRemovals(text, 'substitute'),
  ],
  [
    /^(?:make (?:it|this) )?(?:remove|omit|skip|drop|ditch|hold|lose|delete|exclude|minus|without|with no|no(?: more)?|(?:leave|take|cut) (?:out|off)|get rid of|(?:dont|do not) (?:use|include|want)) (.+)$/,
    text => createRemovals(text),
  ],
  [/^(?:leave|take) (.+) (?:out|off)$/, text => createRemovals(text)],
  [
    /\b(?:hates?|dislikes?|cant stand|(?:dont|doesnt|do not|does not|wont) (?:like|eat)) (.+)$/,
    text => createRemovals(text),
  ],
  [/^(?:use )?only (\d.+)$/, text => [{ type: 'use', replacement: text }]],
  [/^(?:use|using|make (?:it|this) with|switch to) (.+)$/, text => [{ type: 'use', replacement: cleanTarget(text) }]],
  [/^(.+) instead$/, text => [{ type: 'use', replacement: cleanTarget(text) }]],
  [
    /^(?:add|adding|include|put|throw|toss|stir|mix|chuck|(?:top|serve)(?: it)? with|with|plus) (.+)$/,
    text => splitTargets(text).map(food => ({ type: 'add', text: food })),
  ],
];

function parseFlavourAdjective(clause: string): RecipeChange[] {
  const target = FOODS_BY_ADJECTIVE.find(([, pattern]) => pattern.test(clause))?.[0];
  const isReduction = /\b(less|too|not)\b/.test(clause) && !clause.includes('enough');
  return target ? [{ type: 'scale', target, factor: isReduction ? LESS_FACTOR : MORE_FACTOR }] : [];
}

/** Returns the changes that one lower-case clause asks for, or none when no rule matches. */
export function parseIngredientClause(clause: string): RecipeChange[] {
  const quality = clause.replace(/^make (it|this) |^a | version$/g, '');
  const goal = GOALS.find(({ pattern }) => pattern.test(quality));
  if (goal) return [{ type: 'goal', goal }];
  const adjectiveChanges = parseFlavourAdjective(clause);
  if (adjectiveChanges.length > 0 && findFoodMentions(tokenizeWords(clause)).length === 0) return adjectiveChanges;
  for (const [pattern, createChanges] of CLAUSE_RULES) {
    const match = pattern.exec(clause);
    if (match) return createChanges(match[1] ?? '', match[2] ?? '');
  }
  return [];
}
